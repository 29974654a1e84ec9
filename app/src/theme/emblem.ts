/** Two arrows that take over from each other, on a grid of 100. The app's icons are drawn from it too. */
export const EMBLEM = {
  viewBox: '0 0 100 100',
  strokeWidth: 10,
  strokes: [
    { path: 'M17 48v-2a18 18 0 0 1 18-18h44M66 13l15 15-15 15', colour: '#FFFFFF' },
    { path: 'M83 52v2a18 18 0 0 1-18 18H21M34 57 19 72l15 15', colour: '#FF9A3D' },
  ],
};
