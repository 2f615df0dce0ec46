import type { LucideIcon } from 'lucide-react-native';

import { Icon, Row, Stack, Text } from '../../components';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Explains why a bubble shows no answer. */
export function Notice({ icon, title, message }: Props) {
  return (
    <Stack gap="xs" aria-live="polite">
      <Row gap="sm">
        <Icon icon={icon} tone="warning" />
        <Stack isFlexible>
          <Text variant="row">{title}</Text>
        </Stack>
      </Row>
      <Text tone="secondary">{message}</Text>
    </Stack>
  );
}
