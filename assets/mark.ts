/** Balise's mark, a harbour beacon sending its signal, as SVG paths on a square of 100. */
export const MARK = {
  beacon: [
    'M49 17a1.5 1.5 0 0 1 2 0l8 7.7a1 1 0 0 1-.7 1.8H41.7a1 1 0 0 1-.7-1.8z', // roof
    'M45 29h10a1 1 0 0 1 1 1v8.5a1 1 0 0 1-1 1H45a1 1 0 0 1-1-1V30a1 1 0 0 1 1-1z', // lantern
    'M42.5 42h15a2 2 0 0 1 0 4h-1l1.5 10l-17.3 8.7L43.5 46h-1a2 2 0 0 1 0-4z', // gallery
    'M58.8 61.3l2.5 16.7H67a2.8 2.8 0 0 1 0 5.6H33a2.8 2.8 0 0 1 0-5.6h5.7l1.1-7.2z', // foot
  ].join(''),
  signal: [
    'M33.3 23.4a18.5 18.5 0 0 0 0 21.2',
    'M66.7 23.4a18.5 18.5 0 0 1 0 21.2',
    'M23.7 17a30.5 30.5 0 0 0 0 34',
    'M76.3 17a30.5 30.5 0 0 1 0 34',
  ].join(''),
  signalWidth: 5,
  tileRadius: 26,
};
