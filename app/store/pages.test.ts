import { withPage } from './pages';

const page = (ids: string) => [...ids].map((id) => ({ id }));
const idsOf = ({ items }) => items.map(({ id }) => id).join('');
const twoPages = withPage(
  withPage(null, page('cde'), 'after e', undefined),
  page('fgh'),
  'after h',
  'after e',
);

test('renewing the first page keeps the older pages that join on to it', () => {
  const renewed = withPage(twoPages, page('bcd'), 'after d', undefined);
  expect([idsOf(renewed), renewed.next]).toEqual(['bcdefgh', 'after h']);
});

test('older pages that no longer join on are let go, so that the list has no gap', () => {
  const renewed = withPage(twoPages, page('xyz'), 'after z', undefined);
  expect([idsOf(renewed), renewed.next]).toEqual(['xyz', 'after z']);
});

test('a page that arrives twice adds nothing', () => {
  expect(idsOf(withPage(twoPages, page('fgh'), 'after h', 'after e'))).toBe('cdefgh');
});
