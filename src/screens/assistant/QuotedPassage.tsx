import Quote from 'lucide-react-native/icons/quote';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Row, Stack, Text } from '../../components';
import { ClinicalMarkdown } from '../../components/markdown/ClinicalMarkdown';
import type { ProtocolQuote } from '../../domain/assistant/chat';
import { useOpenLink } from '../../hooks/useOpenLink';

/** The title and heading precede the text, so adult and pediatric text cannot be confused. */
export function QuotedPassage({ quote }: { quote: ProtocolQuote }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { source, bodyMd, missingMedications, lacksPediatricGuidance } = quote;
  return (
    <>
      <Row>
        <Badge icon={Quote} label={t('assistant.answer.quoteLabel')} />
      </Row>
      <Stack gap="none">
        <Text variant="section" role="heading">
          {source.protocolTitle}
        </Text>
        <Text variant="bodyStrong" tone="accent">
          {source.sectionHeading}
        </Text>
      </Stack>
      {lacksPediatricGuidance && (
        <Banner
          tone="warning"
          title={t('assistant.answer.notPediatric')}
          message={t('assistant.answer.notPediatricMessage')}
        />
      )}
      {missingMedications.length > 0 && (
        <Banner
          tone="warning"
          title={t('assistant.answer.missingMedications', {
            names: missingMedications.join(', '),
          })}
        />
      )}
      <ClinicalMarkdown
        markdown={bodyMd}
        variant="body"
        onOpenLink={openLink}
      />
    </>
  );
}
