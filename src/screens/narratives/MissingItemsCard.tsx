import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Row } from '../../components';
import type { NarrativeDraft } from '../../domain/narratives/draft';
import { listMissingItems } from '../../domain/narratives/missingItems';
import { CardHeading } from './CardHeading';

export function MissingItemsCard({ draft }: { draft: NarrativeDraft }) {
  const { t } = useTranslation();
  const items = listMissingItems(draft);
  if (items.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeading
        icon={ListChecks}
        title={t('narratives.missing.title')}
        message={t('narratives.missing.message')}
      />
      <Row gap="sm" isWrapping>
        {items.map((item) => (
          <Badge
            key={item}
            tone="secondary"
            label={t(`narratives.missing.items.${item}`)}
          />
        ))}
      </Row>
    </Card>
  );
}
