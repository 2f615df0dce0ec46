import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Divider, Stack, Text } from '../../components';
import {
  acceptWithheldSentence,
  type NarrativeReview,
} from '../../domain/narratives/draft';
import type { UpdateDraft } from '../../hooks/useNarrativeDrafts';
import { CardHeading } from './CardHeading';

/** Names the model, and points to the cards that a long narrative pushes off screen. */
export function ReviewSummary({ review }: { review: NarrativeReview }) {
  const { t } = useTranslation();
  const withheldCount = review.withheldSentences.length;
  const omittedCount = review.omittedValues.length;
  const problems = [
    withheldCount > 0 &&
      t('narratives.result.withheldCount', { count: withheldCount }),
    omittedCount > 0 &&
      t('narratives.result.omittedCount', { count: omittedCount }),
  ].filter(Boolean);
  const author = t('narratives.result.author', { modelName: review.modelName });
  return problems.length > 0 ? (
    <Banner
      tone="warning"
      title={t('narratives.result.seeBelow', { problems: problems.join(', ') })}
      message={author}
    />
  ) : (
    <Banner
      icon={Sparkles}
      title={t('narratives.result.readFirst')}
      message={author}
    />
  );
}

interface Props {
  review: NarrativeReview;
  updateDraft: UpdateDraft;
}

export function ReviewCards({ review, updateDraft }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {review.withheldSentences.length > 0 && (
        <Card>
          <CardHeading
            icon={ShieldAlert}
            tone="warning"
            title={t('narratives.result.withheldTitle')}
            message={t('narratives.result.withheldMessage')}
          />
          {review.withheldSentences.map((sentence, index) => (
            <Stack key={index} gap="sm">
              <Divider />
              <Text>{sentence.text}</Text>
              <Text variant="label" tone="warning">
                {t('narratives.result.unsupported', {
                  terms: sentence.unsupportedTerms.join(', '),
                })}
              </Text>
              <Button
                isCompact
                variant="secondary"
                icon={Plus}
                label={t('narratives.result.accept')}
                accessibilityLabel={t('narratives.result.acceptLabel', {
                  sentence: sentence.text,
                })}
                onPress={() =>
                  updateDraft((current) =>
                    acceptWithheldSentence(current, sentence),
                  )
                }
              />
            </Stack>
          ))}
        </Card>
      )}
      {review.omittedValues.length > 0 && (
        <Card>
          <CardHeading
            icon={FileQuestion}
            tone="warning"
            title={t('narratives.result.omittedTitle')}
            message={t('narratives.result.omittedMessage')}
          />
          {review.omittedValues.map((value, index) => (
            <Stack key={index}>
              <Divider />
              <Text selectable>{value}</Text>
            </Stack>
          ))}
        </Card>
      )}
    </>
  );
}
