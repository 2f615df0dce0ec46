import { View } from 'react-native';

import { useTheme } from '../../components';
import { JOB_COLOR_SHADES } from '../../constants/jobColors';
import type { JobColor } from '../../domain/pay/jobs';

interface Props {
  color: JobColor;
  size?: number;
}

export function JobDot({ color, size = 8 }: Props) {
  const { isDark } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: JOB_COLOR_SHADES[color][isDark ? 'dark' : 'light'],
      }}
    />
  );
}
