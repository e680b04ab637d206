import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NotFound } from '@/components/shell/NotFound';
import { Unready } from '@/components/shell/Unready';
import { SphereReading } from '@/components/sphere/SphereReading';
import { BackHeader, Banner, Button, Screen, Text } from '@/components/ui';
import { useActiveProfile, useOnline, useOpenChat, useOutlook } from '@/hooks';
import { useI18n } from '@/i18n';
import { space } from '@/theme';

export default function SphereDetail(): ReactElement {
  const { t, format } = useI18n();
  const { key } = useLocalSearchParams<{ key: string }>();
  const profile = useActiveProfile();
  const online = useOnline();
  const { askAbout } = useOpenChat();
  const { outlook, ...state } = useOutlook(profile?.id);
  const sphere = outlook?.spheres.find((candidate) => candidate.key === key);

  if (!outlook) {
    return (
      <Screen header={<BackHeader />}>
        <Unready profile={profile} state={state} />
      </Screen>
    );
  }
  if (!sphere) return <NotFound />;

  return (
    <Screen
      header={
        <BackHeader>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {`${format.date(outlook.date, 'day')} · ${profile?.name}`}
          </Text>
        </BackHeader>
      }
      footer={
        <Button
          icon="message-circle"
          label={t('sphere.ask')}
          disabled={!online}
          onPress={() => askAbout(outlook.profileId, sphere.question)}
          style={styles.ask}
        />
      }
    >
      {!online && <Banner kind="offline" text={t('common.offline')} />}
      <SphereReading sphere={sphere} date={outlook.date} />
    </Screen>
  );
}

const styles = StyleSheet.create({ ask: { marginHorizontal: space.gutter, marginVertical: space.md } });
