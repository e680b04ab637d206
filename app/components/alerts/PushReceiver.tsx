import { router } from 'expo-router';
import { useEffect } from 'react';
import { useOnline, useUser } from '@/hooks';
import { usePush } from '@/hooks/usePush';
import { useAppDispatch } from '@/hooks/useStore';
import { refreshInbox } from '@/store/sync';

/** While signed in: a push refreshes the inbox, and a tap on it opens its hit. */
export function PushReceiver(): null {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const registered = Boolean(useUser()?.pushToken);
  const { service, permission } = usePush();
  const listening = online && registered && permission === 'granted';

  useEffect(() => service.onOpen((hitId) => router.push(`/hit/${hitId}`)), [service]);
  useEffect(() => {
    if (listening) return service.onReceive(() => dispatch(refreshInbox()));
  }, [service, listening, dispatch]);
  return null;
}
