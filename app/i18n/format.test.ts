import { formatDegree, formatFor, formatOffset } from './format';

test('dates and numbers follow the language', () => {
  expect(formatFor('en').date('1990-05-17', 'long')).toBe('17 May 1990');
  expect(formatFor('ru').date('1990-05-17', 'long')).toMatch(/^17 мая 1990/);
  expect(formatFor('ja').date('1990-05-17', 'long')).toBe('1990年5月17日');
  expect(formatFor('de').number(1234.5)).toBe('1.234,5');
});

test('a degree never rounds up into the next sign', () => {
  expect(formatDegree(29.9999)).toBe('29°59′');
  expect(formatDegree(2.1)).toBe('2°06′');
});

test('an offset keeps its sign under an hour, and its seconds', () => {
  expect(formatOffset(19_800)).toBe('UTC+05:30');
  expect(formatOffset(-2670)).toBe('UTC−00:44:30');
});
