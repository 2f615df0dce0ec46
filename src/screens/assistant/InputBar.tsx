import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pin from 'lucide-react-native/icons/pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  Chip,
  createStyles,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  useTheme,
} from '../../components';
import { useFieldStyles } from '../../components/controls/useFieldStyles';
import { spacing, TOUCH_TARGET } from '../../constants/metrics';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { MAX_QUESTION_LENGTH } from '../../domain/assistant/chat';
import { findIdentifiers } from '../../domain/masking/findIdentifiers';
import { maskText } from '../../domain/masking/placeholders';
import {
  applyOverrides,
  NO_OVERRIDES,
  setValueMasked,
} from '../../domain/masking/preview';
import { useQuestionDraft } from '../../hooks/useChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MaskingNote } from './MaskingNote';
import { Note } from './Note';

const COUNTER_THRESHOLD = 400;

interface Props {
  pinnedTitle: string | undefined;
  onUnpin: () => void;
  onSend: (question: { text: string; isMasked: boolean }) => void;
}

export function InputBar({ pinnedTitle, onUnpin, onSend }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const isOnline = useIsOnline();
  const { draft, setDraft } = useQuestionDraft();
  const [overrides, setOverrides] = useState(NO_OVERRIDES);

  const question = draft.trim();
  const spans = applyOverrides(question, findIdentifiers(question), overrides);
  const { text } = maskText(question, spans);
  const isTooLong = text.length > MAX_QUESTION_LENGTH;
  const canSend = isOnline && text !== '' && !isTooLong;

  function sendDraft() {
    if (canSend) {
      onSend({ text, isMasked: spans.length > 0 });
      setDraft('');
      setOverrides(NO_OVERRIDES);
    }
  }

  return (
    <Stack gap="sm">
      {!isOnline && (
        <Note icon={WifiOff} tone="warning" text={t('assistant.offline')} />
      )}
      {!!pinnedTitle && (
        <Row>
          <Chip
            icon={Pin}
            trailingIcon={X}
            label={pinnedTitle}
            accessibilityLabel={t('assistant.input.unpin', {
              title: pinnedTitle,
            })}
            onPress={onUnpin}
          />
        </Row>
      )}
      <MaskingNote
        text={question}
        spans={spans}
        onSetMasked={(value, isMasked) =>
          setOverrides(setValueMasked(overrides, value, isMasked))
        }
      />
      <View
        style={[
          styles.capsule,
          !isOnline && styles.offline,
          isTooLong && fieldStyles.invalid,
        ]}>
        <TextInput
          multiline
          numberOfLines={draft === '' ? 1 : undefined}
          aria-label={t('assistant.input.label')}
          placeholder={t('assistant.input.placeholder')}
          placeholderTextColor={colors.secondary}
          // Autocorrection rewrites drug names and abbreviations.
          autoCorrect={false}
          enterKeyHint="send"
          submitBehavior="submit"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          style={[fieldStyles.input, styles.input]}
        />
        <Touchable
          accessibilityLabel={t('assistant.input.send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={styles.send}>
          <Icon icon={ArrowUp} size={24} tone="onAccent" />
        </Touchable>
      </View>
      {text.length >= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          tone={isTooLong ? 'error' : 'secondary'}
          isNumeric
          style={styles.counter}>
          {t(`assistant.input.${isTooLong ? 'tooLong' : 'length'}`, {
            length: text.length,
            max: MAX_QUESTION_LENGTH,
          })}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  offline: { borderStyle: 'dashed' },
  input: { maxHeight: 120, alignSelf: 'center', paddingVertical: spacing.sm },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  counter: { textAlign: 'right' },
}));
