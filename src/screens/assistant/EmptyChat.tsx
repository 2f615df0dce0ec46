import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, EmptyState, Stack, ScrollBody } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecords } from '../../hooks/useRecords';
import { OpenProtocolsButton } from './OpenProtocolsButton';

const MAX_SUGGESTION_COUNT = 4;
const PINNED_SUGGESTIONS = ['treatment', 'doses', 'contraindications'] as const;

/** A suggestion is offered only when the agency has a protocol with such a title. */
const SUGGESTIONS = [
  ['seizure', /seizure/i],
  ['anaphylaxis', /anaphyla|allerg/i],
  ['chestPain', /chest pain|coronary/i],
  ['hypoglycemia', /hypoglyc|diabet/i],
  ['stroke', /(?<!heat )stroke/i],
  ['burn', /\bburns?\b/i],
] as const;

interface Props {
  pinnedTitle: string | undefined;
  onAsk: (question: string) => void;
}

export function EmptyChat({ pinnedTitle, onAsk }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agencyId } = useAccount();
  const protocols = useRecords('protocol');
  const isOnline = useIsOnline();

  if (agencyId === null) {
    return (
      <ScrollBody>
        <EmptyState
          icon={MessageCircle}
          title={t('assistant.empty.noAgencyTitle')}
          message={t('assistant.empty.noAgencyMessage')}>
          <Button
            label={t('common.noAgency.choose')}
            onPress={() => navigation.navigate('AgencyChoice')}
          />
        </EmptyState>
      </ScrollBody>
    );
  }

  const suggestionKeys = pinnedTitle
    ? PINNED_SUGGESTIONS
    : SUGGESTIONS.filter(([, pattern]) =>
        protocols.some(({ title }) => pattern.test(title)),
      ).map(([key]) => key);
  const suggestions = suggestionKeys
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((key) => t(`assistant.suggestions.${key}`));
  return (
    <ScrollBody>
      <EmptyState
        icon={MessageCircle}
        title={
          pinnedTitle
            ? t('assistant.empty.pinnedTitle', { title: pinnedTitle })
            : t('assistant.empty.title')
        }
        message={t(
          `assistant.empty.${pinnedTitle ? 'pinnedMessage' : 'message'}`,
        )}>
        {isOnline ? (
          <Stack gap="none" style={styles.suggestions}>
            {suggestions.map((question) => (
              <Chip
                key={question}
                label={question}
                onPress={() => onAsk(question)}
              />
            ))}
          </Stack>
        ) : (
          <OpenProtocolsButton />
        )}
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  suggestions: { alignItems: 'center' },
});
