import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconSquare, Row, Stack, Text } from '../../components';
import type { Tone } from '../../constants/palettes';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  trailing?: ReactNode;
}

export function CardHeading({ icon, tone, title, message, trailing }: Props) {
  return (
    <Row>
      <IconSquare icon={icon} tone={tone} />
      <Stack gap="none" isFlexible>
        <Text variant="row" role="heading">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {message}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
