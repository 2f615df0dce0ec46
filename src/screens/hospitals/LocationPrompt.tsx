import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconSquare,
  Row,
  showToast,
  Stack,
  Text,
} from '../../components';
import type { DevicePosition } from '../../hooks/useDevicePosition';

/** Explains why there is no position, before any system prompt. */
export function LocationPrompt({ device }: { device: DevicePosition }) {
  const { t } = useTranslation();
  const { problem } = device;
  const isExpected = problem === 'undetermined' || problem === 'locating';

  function resolveProblem() {
    device
      .resolveProblem()
      .catch(() =>
        showToast({ tone: 'error', title: t('common.errors.unexpected') }),
      );
  }

  return (
    <Card aria-live="polite">
      <Row>
        <IconSquare
          icon={isExpected ? LocateFixed : LocateOff}
          tone={isExpected ? 'accent' : 'warning'}
        />
        <Stack isFlexible>
          <Text variant="row" role="heading">
            {t(`hospitals.location.${problem}.title`)}
          </Text>
        </Stack>
      </Row>
      <Text tone="secondary">{t(`hospitals.location.${problem}.message`)}</Text>
      {problem !== 'locating' && (
        <Button
          label={t(`hospitals.location.${problem}.action`)}
          onPress={resolveProblem}
        />
      )}
    </Card>
  );
}
