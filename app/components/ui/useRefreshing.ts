import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PullToRefreshProps {
  onRefresh: () => Promise<unknown>;
  // A scroll view hands itself to its refresh control on Android and in a browser.
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function useRefreshing(onRefresh: () => Promise<unknown>): [refreshing: boolean, refresh: () => void] {
  const [refreshing, setRefreshing] = useState(false);
  const stop = (): void => setRefreshing(false);
  return [
    refreshing,
    () => {
      setRefreshing(true);
      onRefresh().then(stop, stop);
    },
  ];
}
