import * as fc from 'fast-check';
import { checkDraft, draftOf, edited, offsetText, parseOffset } from './draft';

const TODAY = '2027-01-06';
const asha = {
  ...draftOf(undefined, 'self'),
  name: ' Asha ',
  birthDate: '1990-05-17',
  birthTime: '06:45',
  placeId: '1',
};

test.each([
  ['+05:30', 19_800],
  ['5:30', 19_800],
  ['0530', 19_800],
  [' utc −3 ', -10_800],
  ['＋０９：００', 32_400],
  ['-0:44:30', -2670],
  ['5.5', NaN],
  ['+5:75', NaN],
  ['', NaN],
])('the offset "%s" is %d seconds', (text, seconds) => {
  expect(parseOffset(text)).toBe(seconds);
});

test('any offset reads back as it was shown', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -13 * 3600, max: 15 * 3600 }),
      (seconds) => parseOffset(offsetText(seconds)) === seconds,
    ),
  );
});

test('a chosen offset survives a change of name, but not of place or time', () => {
  const chosen = { ...asha, offset: '+04:51' };
  expect(edited(chosen, { name: 'Usha' }).offset).toBe('+04:51');
  expect(edited(chosen, { placeId: '2' }).offset).toBeNull();
  expect(edited(chosen, { birthTime: '07:45' }).offset).toBeNull();
});

test('an unknown time sends neither the half-typed time nor an offset', () => {
  const { input } = checkDraft({ ...asha, timeUnknown: true, birthTime: '06:', offset: 'x' }, TODAY);
  expect(input).toMatchObject({ name: 'Asha', birthTime: null, utcOffsetSeconds: null });
});

test.each([
  [{ birthDate: '2027-01-07' }, { birthDate: 'in_future' }],
  [{ birthDate: '1899-12-31' }, { birthDate: 'too_early' }],
  [{ birthDate: '90-05-17' }, { birthDate: 'invalid_date' }],
  [{ birthTime: '24:00' }, { birthTime: 'invalid_time' }],
  [{ name: 'a'.repeat(41) }, { name: 'too_long' }],
  [{ relation: null }, { relation: 'required' }],
  [{ offset: '+16:00' }, { utcOffsetSeconds: 'invalid' }],
])('%j is refused', (change, errors) => {
  expect(checkDraft({ ...asha, ...change }, TODAY)).toEqual({ input: undefined, errors });
});
