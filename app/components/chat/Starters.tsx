import { ageOn, lifeStageOf } from '@astro/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconDisc, Pill, Rise, Text } from '@/components/ui';
import { useOnline, useProfile, useToday } from '@/hooks';
import { useI18n } from '@/i18n';
import { space } from '@/theme';

const ORDER = ['first', 'second', 'third', 'fourth'] as const;

interface StartersProps {
  profileId: string;
  aboutMatch: boolean;
  onAsk: (question: string) => void;
}

/** An empty chat: a welcome, and questions that suit the age of whoever's chart it is. */
export function Starters({ profileId, aboutMatch, onAsk }: StartersProps): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  const today = useToday();
  const stage = lifeStageOf(ageOn(useProfile(profileId)?.birthDate ?? today, today));
  const group = aboutMatch ? 'match' : stage;
  // The last question about a match is about marrying.
  const shown = aboutMatch && stage === 'minor' ? ORDER.slice(0, -1) : ORDER;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View style={styles.welcome}>
        <IconDisc name="moon" size={56} tone="gold" />
        <Text variant="title" heading={2} center>
          {t('chat.welcomeTitle')}
        </Text>
        <Text tone="muted" center>
          {t('chat.welcomeText')}
        </Text>
      </View>
      {shown.map((key, order) => {
        const question = t(`chat.starters.${group}.${key}`);
        return (
          <Rise key={key} order={order} style={styles.starter}>
            <Pill label={question} disabled={!online} onPress={() => onAsk(question)} />
          </Rise>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.gutter },
  welcome: { alignItems: 'center', gap: space.md, marginBottom: space.xl },
  starter: { alignItems: 'center' },
});
