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
  return (
    <Touchable
      testID="match"
      label={t('match.open', { name: baseName, partners: partnerNames.join(', ') })}
      onPress={() => router.push(`/match/${match.id}`)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <Text variant="smallStrong" tone="lavender">
          {t('match.comparedWith', { name: baseName })}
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
        {columns.length < partnerNames.length && <Text tone="muted">{t('errors.chart_pending')}</Text>}
        <View style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.words}>
            {format.dayOf(match.createdAt)}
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
