import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Row } from '../../components';
import { buildDirectionsUrl } from '../../domain/hospitals/directions';
import type { Hospital } from '../../domain/hospitals/types';
import { createPhoneUrl } from '../../domain/phoneUrl';
import { useOpenLink } from '../../hooks/useOpenLink';

export function HospitalActions({ hospital }: { hospital: Hospital }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { name, phone } = hospital;
  return (
    <Row gap="sm" isWrapping>
      <Button
        variant="tinted"
        icon={phone ? Phone : PhoneOff}
        label={t('hospitals.call')}
        accessibilityLabel={t('hospitals.callHospital', { name })}
        isDisabled={!phone}
        onPress={() => openLink(createPhoneUrl(phone))}
        style={styles.button}
      />
      <Button
        variant="tinted"
        icon={Navigation}
        label={t('hospitals.directions')}
        accessibilityLabel={t('hospitals.directionsTo', { name })}
        onPress={() => openLink(buildDirectionsUrl(hospital, Platform.OS))}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
