import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  ResumableZoomRefType,
  SwipeDirection,
} from 'react-native-zoom-toolkit';

import { Header, IconButton, Row, Screen, Text } from '../../components';
import { useWakeLock } from '../../hooks/useWakeLock';
import { PageImageLoader } from '../shared/PageImageLoader';
import type { ScreenProps } from '../shared/screenProps';
import { ZoomablePage } from './ZoomablePage';

const ZOOM_FACTOR = 1.75;
const SWIPE_OFFSETS: Record<SwipeDirection, number> = {
  left: 1,
  right: -1,
  up: 0,
  down: 0,
};

export function OriginalPagesScreen({ route }: ScreenProps<'OriginalPages'>) {
  const { t } = useTranslation();
  const { title, pages, initialIndex = 0 } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const zoom = useRef<ResumableZoomRefType>(null);
  const page = pages[index];
  useWakeLock(true);
  if (!page) return null;

  function changePageIndex(offset: number) {
    if (pages[index + offset]) setIndex(index + offset);
  }

  // Buttons, because a pinch often fails in gloves.
  function zoomBy(factor: number) {
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  }

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={t('manuals.viewer.subtitle', { page: page.pageNumber })}
        />
      }
      footer={
        <Row gap="none">
          <IconButton
            icon={ZoomOut}
            accessibilityLabel={t('manuals.viewer.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_FACTOR)}
          />
          <Row isFlexible gap="sm" style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={t('manuals.viewer.previous')}
              isDisabled={index === 0}
              onPress={() => changePageIndex(-1)}
            />
            <Text variant="bodyStrong" isNumeric aria-live="polite">
              {t('manuals.viewer.position', {
                index: index + 1,
                total: pages.length,
              })}
            </Text>
            <IconButton
              icon={ChevronRight}
              accessibilityLabel={t('manuals.viewer.next')}
              isDisabled={index === pages.length - 1}
              onPress={() => changePageIndex(1)}
            />
          </Row>
          <IconButton
            icon={ZoomIn}
            accessibilityLabel={t('manuals.viewer.zoomIn')}
            onPress={() => zoomBy(ZOOM_FACTOR)}
          />
        </Row>
      }>
      <PageImageLoader key={page.fileId} fileId={page.fileId}>
        {(uri) => (
          <ZoomablePage
            ref={zoom}
            page={page}
            uri={uri}
            onSwipe={(direction) => changePageIndex(SWIPE_OFFSETS[direction])}
          />
        )}
      </PageImageLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({ pager: { justifyContent: 'center' } });
