import { boxesAlong, legibleLabels } from '../labels';

const MAP = { width: 300, height: 200 };
const onex = { name: 'Onex', x: 100, y: 100 };

test('of two labels that overlap, the first stays', () => {
  const far = { name: 'Meyrin', x: 100, y: 40 };
  expect(legibleLabels([onex, { name: 'Lancy', x: 120, y: 105 }, far], [], MAP)).toEqual([
    onex,
    far,
  ]);
});

test('a label that the edge would cut is left out', () => {
  expect(
    legibleLabels(
      [
        { ...onex, x: 295 },
        { ...onex, y: 3 },
      ],
      [],
      MAP
    )
  ).toEqual([]);
});

test('a label gives way to a line, even between its corners', () => {
  const lineAt = (y) =>
    boxesAlong([
      { x: 0, y },
      { x: 300, y },
    ]);
  expect(legibleLabels([onex], lineAt(100), MAP)).toEqual([]);
  expect(legibleLabels([onex], lineAt(130), MAP)).toEqual([onex]);
});
