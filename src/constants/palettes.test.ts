import { darkPalette, lightPalette, type Tone } from './palettes';

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES: Tone[] = ['accent', 'success', 'warning', 'error', 'secondary'];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  const backgrounds = [
    palette.canvas,
    palette.card,
    palette.inset,
    ...Object.values(palette.tints),
  ];

  describe.each(['text', ...TONES] as const)('%s', (role) => {
    test.each(backgrounds)('has a contrast of 4.5 on %s', (background) => {
      expect(getContrast(palette[role], background)).toBeGreaterThan(4.5);
    });
  });

  test.each(palette.accentGradient)(
    'a button label has a contrast of 4.5 on %s',
    (background) => {
      expect(getContrast(palette.onAccent, background)).toBeGreaterThan(4.5);
    },
  );

  test.each([palette.canvas, palette.card])(
    'a field border has a contrast of 3 on %s',
    (background) => {
      expect(getContrast(palette.fieldBorder, background)).toBeGreaterThan(3);
    },
  );
});
