import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, Stack, Text, Touchable } from '../../components';
import { GLOVED_TOUCH_TARGET, spacing } from '../../constants/metrics';
import type { Citation } from '../../domain/assistant/chat';

interface Props {
  citation: Citation;
  number: number;
}

export function CitationRow({ citation, number }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { protocolId, sectionAnchor, protocolTitle, sectionHeading } = citation;
  return (
    <Touchable
      accessibilityLabel={t('assistant.answer.citation', {
        number,
        title: protocolTitle,
        heading: sectionHeading,
      })}
      onPress={() =>
        navigation.navigate('ProtocolDetail', { protocolId, sectionAnchor })
      }
      style={styles.row}>
      <View style={styles.numberSquare}>
        <Text variant="label" tone="accent" isNumeric>
          {number}
        </Text>
      </View>
      <Stack gap="none" isFlexible>
        <Text variant="label" numberOfLines={2}>
          {protocolTitle}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {sectionHeading}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} size={16} tone="secondary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: GLOVED_TOUCH_TARGET,
    padding: spacing.sm,
    borderRadius: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.inset,
  },
  numberSquare: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: 7,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tints.accent,
  },
}));
