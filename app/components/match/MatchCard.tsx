import type { Match } from '@astro/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import { useProfiles } from '@/hooks';
import { useI18n } from '@/i18n';
import { radius, space } from '@/theme';
import { reportOf } from './report';

export function MatchCard({ match }: { match: Match }): ReactElement {
  const { t, format } = useI18n();
  const { baseName, partnerNames, columns } = reportOf(match, useProfiles());
  const title = t('match.comparedWith', { name: baseName });
  const date = format.dayOf(match.createdAt);
  const pending = columns.length < partnerNames.length ? [t('errors.chart_pending')] : [];
  const scores = columns.flatMap(({ name, verdict, score }) => [name, verdict, format.number(score)]);
  return (
    <Touchable
      testID="match"
      label={[title, ...scores, ...pending, date].join(', ')}
      accessibilityHint={t('match.open', { name: baseName, partners: partnerNames.join(', ') })}
      onPress={() => router.push(`/match/${match.id}`)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <Text variant="smallStrong" tone="lavender">
          {title}
        </Text>
        {columns.map(({ partnerId, name, verdict, score }) => (
          <View key={partnerId} style={styles.line}>
            <View style={styles.words}>
              <Text variant="heading">{name}</Text>
              <Text variant="small" tone="muted">
                {verdict}
              </Text>
            </View>
            <Text variant={columns.length > 1 ? 'display' : 'hero'} tone="gold">
              {format.number(score)}
            </Text>
          </View>
        ))}
        {pending.length > 0 && <Text tone="muted">{pending}</Text>}
        <View style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.words}>
            {date}
          </Text>
          <Icon name="arrow-right" size={16} tone="gold" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card, marginBottom: space.lg },
  card: { paddingVertical: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
