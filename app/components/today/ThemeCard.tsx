import { daysBetween, type DailyOutlook } from '@astro/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, space } from '@/theme';

export function ThemeCard({ outlook: { theme, date } }: { outlook: DailyOutlook }): ReactElement {
  const { t, format } = useI18n();
  const day = daysBetween(theme.from, date) + 1;
  const total = daysBetween(theme.from, theme.to) + 1;
  return (
    <Card variant="feature" testID="theme">
      <View style={styles.stripe} />
      <Text variant="label" tone="gold" heading={2}>
        {t('today.theme')}
      </Text>
      <Text variant="title" heading={3}>
        {theme.title}
      </Text>
      <Text>{theme.text}</Text>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(day / total) * 100}%` }]} />
      </View>
      <View style={styles.dates}>
        <Text variant="caption" tone="muted">
          {format.span(theme)}
        </Text>
        <Text variant="caption" tone="lavender">
          {t('today.themeDay', { day: format.number(day), total: format.number(total) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stripe: {
    position: 'absolute',
    left: 0,
    top: space.xl,
    width: 3,
    height: 58,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  track: { height: 4, marginTop: space.xs, borderRadius: radius.pill, backgroundColor: colors.track },
  progress: { height: 4, borderRadius: radius.pill, backgroundColor: colors.gold },
  dates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
