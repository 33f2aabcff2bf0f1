/** Balise's mark, a harbour beacon sending its signal, as SVG paths on a square of 100. */
export const MARK = {
  beacon: [
    'M50 25.5a8.5 8.5 0 1 1 0 17a8.5 8.5 0 0 1 0-17z',
    'M45.5 47h9a2 2 0 0 1 2 1.6l1.3 6.4l-17.4 8.6l3.1-15a2 2 0 0 1 2-1.6z',
    'M58.7 59.5l3.7 18h4.6a3 3 0 0 1 0 6h-34a3 3 0 0 1 0-6h4.6l1.7-8.4z',
  ].join(''),
  signal: [
    'M34.8 23.4a18.5 18.5 0 0 0 0 21.2',
    'M65.2 23.4a18.5 18.5 0 0 1 0 21.2',
    'M24.7 17a30.5 30.5 0 0 0 0 34',
    'M75.3 17a30.5 30.5 0 0 1 0 34',
  ].join(''),
  signalWidth: 5.5,
  tileRadius: 26,
};
