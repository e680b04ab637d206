import { LANGUAGE_DETAILS, type User } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { FailureBanner } from '@/components/shell/banners';
import { LanguageSheet } from '@/components/shell/LanguageSheet';
import { Group, Row } from '@/components/ui';
import { useOnline, useSetLanguage } from '@/hooks';
import { useI18n } from '@/i18n';
import type { Failure } from '@/services/failure';
import { AlertEmailSheet } from './AlertEmailSheet';

export function GeneralGroup({ user }: { user: User }): ReactElement {
  const { t, language } = useI18n();
  const online = useOnline();
  const setLanguage = useSetLanguage();
  const [sheet, setSheet] = useState<'language' | 'email' | null>(null);
  const [failure, setFailure] = useState<Failure>();
  const close = (): void => setSheet(null);
  return (
    <Group label={t('settings.general')} note={<FailureBanner error={failure} />}>
      <Row
        icon="globe"
        title={t('common.language')}
        subtitle={LANGUAGE_DETAILS[language].ownName}
        disabled={!online}
        onPress={() => setSheet('language')}
      />
      <Row
        icon="mail"
        title={t('settings.alertEmail')}
        subtitle={user.email}
        disabled={!online}
        onPress={() => setSheet('email')}
      />
      <LanguageSheet
        visible={sheet === 'language'}
        onChoose={(chosen) => void setLanguage(chosen).then(setFailure)}
        onClose={close}
      />
      <AlertEmailSheet visible={sheet === 'email'} signInAddress={user.authSubject} onClose={close} />
    </Group>
  );
}
