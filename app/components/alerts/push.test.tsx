import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { localPushService } from '@/services/push/local';
import { renderApp } from '@/test/app';
import { backend } from '@/test/backend';
import { sample } from '@/test/sample';
import { press, settled } from '@/test/steps';

const systemSays = (status) => Notifications.getPermissionsAsync.mockResolvedValue(status);
beforeEach(() => systemSays({ granted: false, canAskAgain: true }));

test('the permission is explained before it is asked, and a denial greys out push alone', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  renderApp('/alerts');
  await press('Add alert');
  await press('Push', 'switch');
  await screen.findByText('Allow notifications?');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Continue');

  expect(screen.getByRole('switch', { name: 'Push' })).toBeDisabled();
  expect(screen.getByRole('switch', { name: 'Email' })).toBeEnabled();
  expect(backend.user.pushToken).toBeNull();
});

test('once granted, the token is saved, a push is raised, and a tap opens its hit and marks it read', async () => {
  systemSays({ granted: true });
  const { id, title, text } = sample.hit;
  const waiting = [{ hitId: id, title, text }];
  backend.on('POST /pushes/collect', () => ({ pushes: waiting.splice(0) }));
  backend.on('PATCH /inbox/:id', ({ body }) => ({ ...sample.hit, ...body }));
  renderApp('/alerts');
  await screen.findByText('Nothing yet');
  await settled(100);
  await settled(31_000);

  expect(backend.callsTo('POST /pushes/collect')[0].body).toEqual({ token: backend.user.pushToken });
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [{ identifier: id, content: { title, body: text }, trigger: null }],
  ]);
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => tap({ notification: { request: { identifier: id } } }));
  await screen.findByText(text);
  expect(backend.callsTo('PATCH /inbox/:id')).toMatchObject([{ id, body: { read: true } }]);
});

test.each(['granted', 'denied'])('the local service reports %s on demand', async (permission) => {
  const service = localPushService({ userId: sample.user.id, collect: async () => [], permission });
  expect(await service.requestPermission()).toBe(permission);
});
