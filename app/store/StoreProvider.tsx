import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { keepShellOffline } from '@/services/offlineShell';
import { createStore } from '.';
import { run } from './lifecycle';

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createStore);
  useEffect(() => run(store), [store]);
  useEffect(keepShellOffline, []);
  return <Provider store={store}>{children}</Provider>;
}
