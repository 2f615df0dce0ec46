import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import type { OriginalPage } from '../../services/api/generated';

const MAX_SCALE = 5;

interface Props {
  page: OriginalPage;
  uri: string;
  onSwipe: (direction: SwipeDirection) => void;
  ref: Ref<ResumableZoomRefType>;
}

export function ZoomablePage({ page, uri, onSwipe, ref }: Props) {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const fittedSize = fitContainer(page.width / page.height, viewport);
  // Both platforms decode an image at its layout size. It is laid out at full
  // resolution and scaled down, so that it stays sharp when zoomed.
  const width = page.width / PixelRatio.get();
  const height = page.height / PixelRatio.get();
  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <ResumableZoom
        ref={ref}
        extendGestures
        maxScale={MAX_SCALE}
        onSwipe={onSwipe}>
        <View style={[styles.frame, fittedSize]}>
          <Image
            accessible
            role="img"
            aria-label={t('manuals.viewer.subtitle', { page: page.pageNumber })}
            source={{ uri }}
            style={{
              width,
              height,
              transform: [{ scale: fittedSize.width / width }],
            }}
          />
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  frame: { alignItems: 'center', justifyContent: 'center' },
});
