import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Unready } from '@/components/shell/Unready';
import { Headline } from '@/components/today/Headline';
import { MindQuestions } from '@/components/today/MindQuestions';
import { ProfileSwitcher } from '@/components/today/ProfileSwitcher';
import { SphereGrid } from '@/components/today/SphereGrid';
import { ThemeCard } from '@/components/today/ThemeCard';
import { Transits } from '@/components/today/Transits';
import { Yogas } from '@/components/today/Yogas';
import { Banner, Screen, HomeHeader } from '@/components/ui';
import {
  useActiveProfile,
  useOnline,
  useOpenChat,
  useOutlook,
  useProfiles,
  useSwitchProfile,
  useToday,
} from '@/hooks';
import { useI18n } from '@/i18n';
import { space } from '@/theme';

export default function Today(): ReactElement {
  const { t, format } = useI18n();
  const profiles = useProfiles();
  const profile = useActiveProfile();
  const switchProfile = useSwitchProfile();
  const online = useOnline();
  const today = useToday();
  const { openMindQuestion } = useOpenChat();
  const { outlook, dated, ...state } = useOutlook(profile?.id);

  return (
    <Screen header={<HomeHeader />} onRefresh={state.refresh} contentStyle={styles.page}>
      <View style={styles.opening}>
        <ProfileSwitcher
          profiles={profiles}
          activeId={profile?.id}
          onChoose={switchProfile}
          canAdd={online}
        />
        {outlook && dated && (
          <Banner
            kind={online ? 'info' : 'offline'}
            text={t('today.stored', { date: format.date(outlook.date, 'long') })}
          />
        )}
        {outlook && (
          <>
            <Headline outlook={outlook} />
            <SphereGrid spheres={outlook.spheres} />
            {outlook.notes.map((note) => (
              <Banner key={note} text={note} />
            ))}
          </>
        )}
      </View>
      {outlook ? (
        <>
          <MindQuestions
            questions={outlook.mindQuestions}
            onOpen={(index) => openMindQuestion(outlook, index)}
          />
          <ThemeCard outlook={outlook} />
          <Yogas key={outlook.profileId} yogas={outlook.yogas} />
          <Transits transits={outlook.transits} current={outlook.date === today} />
        </>
      ) : (
        <Unready profile={profile} state={state} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.xs, gap: space.xxl },
  opening: { gap: space.sm },
});
