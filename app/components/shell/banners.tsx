import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useOnline } from '@/hooks';
import { useI18n } from '@/i18n';
import { failureOf } from '@/services/failure';

/** Says why a screen's actions are disabled, while they are. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useI18n();
  return useOnline() ? null : <Banner kind="offline" text={t('common.offline')} />;
}

/** Words a request's error, if it has one. */
export function FailureBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useI18n();
  return error ? <Banner kind="error" text={t(`errors.${failureOf(error).code}`)} /> : null;
}
