type Shades = Record<'light' | 'dark', string>;

/** Each has a contrast of at least 3 against the card of its theme. */
export const JOB_COLOR_SHADES = {
  teal: { light: '#1596A8', dark: '#46B7C6' },
  amber: { light: '#D97706', dark: '#FBBF24' },
  violet: { light: '#7C3AED', dark: '#A78BFA' },
  rose: { light: '#E11D48', dark: '#FB7185' },
  green: { light: '#15803D', dark: '#4ADE80' },
  blue: { light: '#2563EB', dark: '#60A5FA' },
} satisfies Record<string, Shades>;
