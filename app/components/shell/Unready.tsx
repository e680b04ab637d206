import type { Profile } from '@astro/contract';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Waiting } from '@/components/ui';
import type { LoadState } from '@/hooks';
import { useI18n } from '@/i18n';

/** What stands in for an outlook or a chart that the phone does not have yet. */
export function Unready({
  profile,
  state,
}: {
  profile: Profile | undefined;
  state: LoadState;
}): ReactElement {
  const { t } = useI18n();
  if (profile?.status === 'chart_pending') {
    return <EmptyState icon="loader" title={t('today.pendingTitle')} text={t('today.pendingText')} />;
  }
  return state.failure ? (
    <ErrorState text={t(`errors.${state.failure.code}`)} onRetry={state.refresh} />
  ) : (
    <Waiting />
  );
}
