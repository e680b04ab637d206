import { screen } from 'expo-router/testing-library';
import { entitlements } from '@/services/entitlements';
import { renderApp } from '@/test/app';
import { backend, refusal } from '@/test/backend';
import { press } from '@/test/steps';
import { isOneOf } from './confirmWord';

test('saving stays on, with the reason, until the backend agrees to turn it off', async () => {
  const accept = backend.handlers['PATCH /me'];
  backend.on('PATCH /me', () => refusal('unavailable'));
  renderApp('/settings');
  await press('Save conversations', 'switch');
  await screen.findByText(/The service is busy/);
  expect(screen.getByRole('switch')).toBeChecked();

  backend.on('PATCH /me', accept);
  await press('Save conversations', 'switch');
  await screen.findByRole('switch', { checked: false });
});

test.each([
  [' delete ', 'DELETE', true],
  ['ＤＥＬＥＴＥ', 'DELETE', true],
  ['loschen', 'LÖSCHEN', true],
  ['«удалить»', 'УДАЛИТЬ', true],
  ['', 'DELETE', false],
  ['हट', 'हटाएँ', false],
])('typing %j for %j confirms: %j', (typed, word, confirms) => {
  expect(isOneOf(typed, [word])).toBe(confirms);
});

test('a purchase leaves the local entitlements as they are', async () => {
  await entitlements.purchase('premium');
  expect(await entitlements.getEntitlements()).toEqual({ products: [] });
});
