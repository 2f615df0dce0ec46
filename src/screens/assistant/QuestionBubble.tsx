import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Stack, Text } from '../../components';
import { spacing } from '../../constants/metrics';
import type { UserMessage } from '../../domain/assistant/chat';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../localization/formatAge';
import { Note } from './Note';

export function QuestionBubble({ question }: { question: UserMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const age = formatAge(Date.parse(question.createdAt), useNow());
  return (
    <Stack gap="xs" style={styles.container}>
      <View style={styles.bubble}>
        <Text selectable>{question.text}</Text>
      </View>
      {question.isMasked ? (
        <Note icon={EyeOff} text={t('assistant.question.masked', { age })} />
      ) : (
        <Text variant="caption" tone="secondary">
          {age}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.cardBorder,
  },
}));
