/** The logo's strokes on a 48 x 48 grid: a kit bag with a cardiac trace. */
export const LOGO_PATHS = [
  'M18.5 16v-2.5a3 3 0 0 1 3-3h5a3 3 0 0 1 3 3V16',
  'M14 16h20a5 5 0 0 1 5 5v10.5a5 5 0 0 1-5 5H14a5 5 0 0 1-5-5V21a5 5 0 0 1 5-5z',
  'M9 26.5h9l3-5.5 5 10.5 3-5h10',
];
