import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BrandHeader, Button, EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/i18n';

export function NotFound(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen header={<BrandHeader />}>
      <EmptyState
        icon="compass"
        title={t('common.lost')}
        action={<Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />}
      />
    </Screen>
  );
}
