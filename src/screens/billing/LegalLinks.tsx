import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components';
import { useOpenLink } from '../../hooks/useOpenLink';

const termsUrl = process.env.EXPO_PUBLIC_TERMS_URL;
const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;

/** The operator's documents, which the app stores require beside a subscription offer. */
export function LegalLinks() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Row isWrapping style={{ justifyContent: 'center' }}>
      {!!termsUrl && (
        <Button
          variant="link"
          label={t('billing.termsOfUse')}
          onPress={() => openLink(termsUrl)}
        />
      )}
      {!!privacyUrl && (
        <Button
          variant="link"
          label={t('billing.privacyPolicy')}
          onPress={() => openLink(privacyUrl)}
        />
      )}
    </Row>
  );
}
