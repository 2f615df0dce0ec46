import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Stack, Text } from '../../components';
import { LinkedDoseList } from '../../components/dosing/LinkedDoseList';
import { VerificationCard } from '../../components/protocols/VerificationCard';
import { GUTTER, spacing } from '../../constants/metrics';
import {
  getSectionMarkdown,
  type ProtocolSection,
} from '../../domain/protocols/sections';
import { useLinkedDoses } from '../../hooks/useLinkedDoses';
import type { RecordOf } from '../../services/sync/recordTypes';
import { MedicalControlButton } from '../shared/MedicalControlButton';
import { OriginalPagesButton } from '../shared/OriginalPagesButton';
import { SectionBlock } from './SectionBlock';

/** The screen header truncates a longer title at 320 pt. */
const MAX_HEADER_TITLE_LENGTH = 32;

/** The anchor of the linked doses. The server's anchors never contain `#`. */
export const DOSES_ANCHOR = '#doses';

interface Props {
  protocol: RecordOf<'protocol'>;
  /** The protocol's sections, then the one with DOSES_ANCHOR if it has linked doses. */
  sections: readonly ProtocolSection[];
  /** The section to scroll to and highlight. Each new object scrolls. */
  target: { anchor: string | undefined };
}

function LinkedDoses({ protocolId }: { protocolId: string }) {
  const linkedDoses = useLinkedDoses(protocolId);
  return (
    <Stack gap="lg" style={styles.block}>
      <LinkedDoseList {...linkedDoses} />
    </Stack>
  );
}

export function ProtocolSectionList({ protocol, sections, target }: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ProtocolSection>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const targetIndex = sections.findIndex(
    ({ anchor }) => anchor === target.anchor,
  );

  useEffect(() => {
    if (isLoaded && targetIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: targetIndex,
        animated: false,
      });
    }
  }, [isLoaded, target, targetIndex]);

  return (
    <FlashList
      ref={listRef}
      data={sections}
      keyExtractor={({ anchor }) => anchor}
      renderItem={({ item }) =>
        item.anchor === DOSES_ANCHOR ? (
          <LinkedDoses protocolId={protocol.id} />
        ) : (
          <SectionBlock
            heading={item.heading}
            markdown={getSectionMarkdown(protocol, item)}
            isHighlighted={item.anchor === target.anchor}
          />
        )
      }
      onLoad={() => setIsLoaded(true)}
      ListHeaderComponent={
        <Stack style={styles.block}>
          {protocol.title.length > MAX_HEADER_TITLE_LENGTH && (
            <Text variant="section">{protocol.title}</Text>
          )}
          {target.anchor !== undefined && targetIndex < 0 && (
            <Banner
              tone="warning"
              {...t('protocols.detail.sectionMissing', { returnObjects: true })}
            />
          )}
          <VerificationCard protocol={protocol} />
          <OriginalPagesButton protocol={protocol} />
        </Stack>
      }
      ListFooterComponent={
        <Stack style={styles.footer}>
          <MedicalControlButton />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  block: { padding: GUTTER, paddingBottom: spacing.xs },
  footer: { padding: GUTTER },
});
