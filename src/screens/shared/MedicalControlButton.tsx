import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Button, IconSquare, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../constants/metrics';
import { useAccount } from '../../hooks/useAccount';
import { useCallMedicalControl } from '../../hooks/useCallMedicalControl';

/** Renders nothing for a user without an agency. */
export function MedicalControlButton({ isInHeader }: { isInHeader?: boolean }) {
  const { t } = useTranslation();
  const { agencyId } = useAccount();
  const callMedicalControl = useCallMedicalControl();
  const label = t('common.medicalControl.call');
  if (agencyId === null) {
    return null;
  }
  return isInHeader ? (
    <Touchable
      accessibilityLabel={label}
      onPress={callMedicalControl}
      style={{ padding: 4, marginRight: 4 }}>
      <IconSquare icon={Phone} size={TOUCH_TARGET} />
    </Touchable>
  ) : (
    <Button
      variant="tinted"
      icon={Phone}
      label={label}
      onPress={callMedicalControl}
    />
  );
}
