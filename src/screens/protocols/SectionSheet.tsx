import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Divider,
  Icon,
  Sheet,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { GLOVED_TOUCH_TARGET, spacing } from '../../constants/metrics';
import {
  type ProtocolSection,
  splitHeading,
} from '../../domain/protocols/sections';

interface Props {
  sections: readonly ProtocolSection[];
  onSelect: (anchor: string) => void;
  onClose: () => void;
}

export function SectionSheet({ sections, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('protocols.detail.jump')} onClose={onClose}>
      <Card gap="none" style={styles.card}>
        {sections.map(({ anchor, heading }, index) => {
          const { parentPath, name } = splitHeading(heading);
          return (
            <Fragment key={anchor}>
              {index > 0 && <Divider />}
              <Touchable
                accessibilityLabel={heading}
                onPress={() => onSelect(anchor)}
                style={styles.row}>
                <Stack gap="none" isFlexible>
                  {!!parentPath && (
                    <Text variant="caption" tone="secondary">
                      {parentPath}
                    </Text>
                  )}
                  <Text variant="row">{name}</Text>
                </Stack>
                <Icon icon={ChevronRight} tone="secondary" />
              </Touchable>
            </Fragment>
          );
        })}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: {
    minHeight: GLOVED_TOUCH_TARGET,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
