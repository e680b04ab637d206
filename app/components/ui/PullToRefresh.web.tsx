import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator } from 'react-native';
import { useI18n } from '@/i18n';
import { colors, size } from '@/theme';
import { useRefreshing, type PullToRefreshProps } from './useRefreshing';

const fingerOf = (event: TouchEvent): number => event.touches[0]?.clientY ?? 0;

/** React Native's refresh control does nothing in a browser, so this one follows the finger itself. */
export function PullToRefresh({ onRefresh, children }: PullToRefreshProps): ReactElement {
  const { t } = useI18n();
  const [refreshing, refresh] = useRefreshing(onRefresh);
  const [pull, setPull] = useState(0);
  const start = useRef<number | null>(null);
  const height = refreshing ? size.touch : pull;

  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onTouchStart={(event) => {
        start.current = event.currentTarget.lastElementChild?.scrollTop === 0 ? fingerOf(event) : null;
      }}
      onTouchMove={(event) => {
        if (start.current !== null) setPull(Math.min((fingerOf(event) - start.current) / 2, size.touch));
      }}
      onTouchEnd={() => {
        if (pull === size.touch) refresh();
        setPull(0);
      }}
      onTouchCancel={() => setPull(0)}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.gold}
          style={{ height, opacity: height / size.touch }}
        />
      )}
      {children}
    </div>
  );
}
