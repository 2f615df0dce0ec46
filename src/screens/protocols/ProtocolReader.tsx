import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Header, Row, Screen } from '../../components';
import { GLOVED_TOUCH_TARGET, spacing } from '../../constants/metrics';
import { recordOpening } from '../../domain/protocols/readingHistory';
import { useLinkedDoses } from '../../hooks/useLinkedDoses';
import { useReadingHistory } from '../../hooks/useReadingHistory';
import type { RecordOf } from '../../services/sync/recordTypes';
import { FavoriteButton } from './FavoriteButton';
import { DOSES_ANCHOR, ProtocolSectionList } from './ProtocolSectionList';
import { SectionSheet } from './SectionSheet';

interface Props {
  protocol: RecordOf<'protocol'>;
  initialAnchor: string | undefined;
}

export function ProtocolReader({ protocol, initialAnchor }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateHistory } = useReadingHistory();
  // An object, so that choosing the same section again also scrolls to it.
  const [target, setTarget] = useState({ anchor: initialAnchor });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [openedVersion] = useState(protocol.version);

  const hasDoses = useLinkedDoses(protocol.id).entries.length > 0;
  const doseSection = {
    anchor: DOSES_ANCHOR,
    heading: t('protocols.detail.doses'),
    start: 0,
    end: 0,
  };
  const sections = hasDoses
    ? [...protocol.sections, doseSection]
    : protocol.sections;

  useEffect(() => {
    void updateHistory((history) =>
      recordOpening(history, protocol.id, openedVersion),
    );
  }, [updateHistory, protocol.id, openedVersion]);

  return (
    <Screen
      header={
        <Header
          title={protocol.title}
          subtitle={protocol.category}
          actions={<FavoriteButton protocolId={protocol.id} />}
        />
      }
      footer={
        <Row gap="sm">
          {sections.length > 1 && (
            <Button
              isCompact
              variant="secondary"
              icon={List}
              label={t('protocols.detail.sections')}
              onPress={() => setIsSheetOpen(true)}
              style={styles.action}
            />
          )}
          <Button
            isCompact
            label={t('protocols.detail.ask')}
            onPress={() =>
              navigation.navigate(
                'Assistant',
                { pinnedProtocolId: protocol.id },
                { pop: true },
              )
            }
            style={styles.action}
          />
        </Row>
      }>
      {protocol.version > openedVersion && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            title={t('protocols.detail.justUpdated', {
              version: protocol.version,
            })}
          />
        </View>
      )}
      <ProtocolSectionList
        protocol={protocol}
        sections={sections}
        target={target}
      />
      {isSheetOpen && (
        <SectionSheet
          sections={sections}
          onSelect={(anchor) => {
            setIsSheetOpen(false);
            setTarget({ anchor });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.sm },
  action: { flex: 1, minHeight: GLOVED_TOUCH_TARGET },
});
