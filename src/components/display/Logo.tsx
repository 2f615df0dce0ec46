import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATHS } from '../../constants/logo';
import { darkPalette } from '../../constants/palettes';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  size: number;
  isGlowing?: boolean;
}

export function Logo({ size, isGlowing }: Props) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={darkPalette.accentGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        { width: size, height: size, borderRadius: size * 0.27 },
        isGlowing && { boxShadow: colors.accentGlow },
      ]}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {LOGO_PATHS.map((path) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
