import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '../../constants/palettes';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone | 'text' | 'onAccent';
}

export function Icon({ icon: Glyph, size = 20, tone = 'accent' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} strokeWidth={1.9} />
    </View>
  );
}

interface IconSquareProps extends IconProps {
  tone?: Tone;
}

export function IconSquare({
  icon,
  size = 40,
  tone = 'accent',
}: IconSquareProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.tints[tone],
      }}>
      <Icon icon={icon} size={Math.max(18, size / 2)} tone={tone} />
    </View>
  );
}
