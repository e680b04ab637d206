import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localPushService } from '@/services/push/local';
import type { Permission, PushService } from '@/services/push/types';
import { useCollectPushesMutation, useUpdateUserMutation } from '@/store/api';
import { useOnline, useUser } from './useSession';

const FORCED_PERMISSION = (['granted', 'denied'] as const).find(
  (answer) => answer === process.env.EXPO_PUBLIC_PUSH_PERMISSION,
);

interface PushState {
  service: PushService;
  permission: Permission;
  /** Shows the system's prompt. */
  ask: () => Promise<Permission>;
}

/** Follows the permission, and keeps this device's token saved to the user while it is granted. */
export function usePush(): PushState {
  const online = useOnline();
  const user = useUser();
  const savedToken = user?.pushToken;
  const [updateUser] = useUpdateUserMutation();
  const [collectPushes] = useCollectPushesMutation();
  const [permission, setPermission] = useState<Permission>('undetermined');
  const [service] = useState(() =>
    localPushService({
      userId: user?.id ?? '',
      collect: async (token) => (await collectPushes(token)).data?.pushes ?? [],
      permission: FORCED_PERMISSION,
    }),
  );

  // It can change in the system's settings, and a new token means that another screen has just asked for it.
  useEffect(() => {
    const read = (): void => void service.getPermission().then(setPermission);
    read();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => foreground.remove();
  }, [service, savedToken]);

  useEffect(() => {
    if (permission !== 'granted' || !online || savedToken === undefined) return;
    void service.getToken().then((pushToken) => {
      if (pushToken !== savedToken) void updateUser({ pushToken });
    });
  }, [service, permission, online, savedToken, updateUser]);

  async function ask(): Promise<Permission> {
    const answer = await service.requestPermission();
    setPermission(answer);
    return answer;
  }

  return { service, permission, ask };
}
