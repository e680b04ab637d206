import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '@/theme';
import { useRefreshing, type PullToRefreshProps } from './useRefreshing';

export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const [refreshing, refresh] = useRefreshing(onRefresh);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.gold}
      colors={[colors.gold]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
