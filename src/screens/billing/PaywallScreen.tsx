import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Header,
  IconSquare,
  Logo,
  Row,
  Screen,
  ScrollBody,
  Stack,
  Text,
} from '../../components';
import { useAccessText } from '../../hooks/useAccessText';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { PlanPicker } from './PlanPicker';

const FEATURES = [
  { key: 'protocols', icon: BookOpen },
  { key: 'dosing', icon: Syringe },
  { key: 'hospitals', icon: Hospital },
  { key: 'narratives', icon: FileText },
] as const;

export function PaywallScreen() {
  const { t } = useTranslation();
  const { state, headline, detail } = useAccessText();
  const manageSubscription = useManageSubscription();
  const isSubscribed = state === 'active' || state === 'grace';
  return (
    <Screen header={<Header title={t('billing.title')} />}>
      <ScrollBody>
        <Row gap="lg">
          <Logo size={56} isGlowing />
          <Stack gap="none" isFlexible>
            <Text variant="section">{headline}</Text>
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          </Stack>
        </Row>
        {isSubscribed ? (
          <Button
            variant="secondary"
            icon={ExternalLink}
            label={t('billing.manage')}
            onPress={manageSubscription}
          />
        ) : (
          <PlanPicker />
        )}
        <Card gap="sm">
          {FEATURES.map(({ key, icon }) => (
            <Row key={key}>
              <IconSquare icon={icon} size={32} />
              <Text style={{ flex: 1 }}>{t(`billing.features.${key}`)}</Text>
            </Row>
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
