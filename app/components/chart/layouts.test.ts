import { cellsOf } from './layouts';

function centreOf(style, ascendant, sign) {
  const [left, top, width, height] = cellsOf(style, ascendant).find((cell) => cell.sign === sign).body;
  return [left + width / 2, top + height / 2];
}

test('the North Indian chart has the rising sign on top, and the angles anticlockwise from it', () => {
  const angles = ['scorpio', 'aquarius', 'taurus', 'leo'].map((sign) => centreOf('north', 'scorpio', sign));
  expect(angles).toEqual([
    [50, 25],
    [25, 50],
    [50, 75],
    [75, 50],
  ]);
});

test('the South Indian chart has the dual signs in its corners, whatever rises', () => {
  const corners = ['pisces', 'gemini', 'virgo', 'sagittarius'].map((sign) =>
    centreOf('south', 'leo', sign).map((part) => Math.floor(part / 25)),
  );
  expect(corners).toEqual([
    [0, 0],
    [3, 0],
    [3, 3],
    [0, 3],
  ]);
});
