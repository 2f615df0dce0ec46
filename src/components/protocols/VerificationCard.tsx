import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {
  formatVerifier,
  formatVersionDate,
} from '../../localization/formatVerification';
import { IconSquare } from '../display/Icon';
import { RecordRow } from '../display/RecordRow';

interface Props {
  protocol: {
    version: number;
    verifiedAt: string | null;
    verifiedBy: string | null;
  };
  onPress?: () => void;
}

export function VerificationCard({ protocol, onPress }: Props) {
  return (
    <RecordRow
      leading={<IconSquare icon={ShieldCheck} tone="success" />}
      title={formatVersionDate(protocol)}
      subtitle={formatVerifier(protocol.verifiedBy)}
      onPress={onPress}
    />
  );
}
