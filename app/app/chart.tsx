import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BirthChart } from '@/components/chart/BirthChart';
import { Unready } from '@/components/shell/Unready';
import { BackHeader, IconButton, PageTitle, Screen } from '@/components/ui';
import { useActiveProfile, useChart, useOnline, useToday } from '@/hooks';
import { useI18n } from '@/i18n';

export default function ChartScreen(): ReactElement | null {
  const { t, format } = useI18n();
  const profile = useActiveProfile();
  const online = useOnline();
  const today = useToday();
  const { chart, ...state } = useChart(profile?.id);
  if (!profile) return null;

  const { id, name, birthDate, birthTime, placeName } = profile;
  const edit = (
    <IconButton
      icon="edit-2"
      label={t('chart.edit')}
      disabled={!online}
      onPress={() => router.push({ pathname: '/profile/[id]', params: { id } })}
    />
  );
  const time = birthTime ? format.clock(birthTime) : t('profile.timeUnknown');
  return (
    <Screen header={<BackHeader title={t('chart.title')} trailing={edit} />}>
      <PageTitle title={name} lead={`${format.date(birthDate, 'long')} · ${time}\n${placeName}`} />
      {chart ? (
        <BirthChart key={chart.revision} chart={chart} today={today} />
      ) : (
        <Unready profile={profile} state={state} />
      )}
    </Screen>
  );
}
