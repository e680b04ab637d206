import type { ReactElement, ReactNode } from 'react';
import { EmptyState, ErrorState, Waiting } from '@/components/ui';
import type { LoadState } from '@/hooks';
import { useI18n } from '@/i18n';

/** Stands in for what is loading or failed to load. Without children, what loaded and is absent counts as deleted. */
export function Unloaded({ state, children }: { state: LoadState; children?: ReactNode }): ReactElement {
  const { t } = useI18n();
  const { loading, failure, refresh } = state;
  if (loading) return <Waiting />;
  if (failure && failure.code !== 'not_found') {
    return <ErrorState text={t(`errors.${failure.code}`)} onRetry={refresh} />;
  }
  return <>{children ?? <EmptyState icon="compass" title={t('errors.not_found')} />}</>;
}
