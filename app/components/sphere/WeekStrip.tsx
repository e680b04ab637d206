import { addDays, COLOURS, type Colour, type LocalDate } from '@astro/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConditionRing } from '@/components/astro/ConditionRing';
import { Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { space } from '@/theme';

export function WeekStrip({ from, week }: { from: LocalDate; week: Colour[] }): ReactElement {
  const { names, format, language } = useI18n();
  // Malayalam's short weekdays are whole words, too wide for a seventh of the screen.
  const weekdayStyle = language === 'ml' ? 'initial' : 'weekday';
  return (
    <Card style={styles.card}>
      <View style={styles.days}>
        {week.map((colour, index) => {
          const date = addDays(from, index);
          return (
            <View
              key={date}
              role="img"
              accessible
              aria-label={`${format.date(date, 'day')}, ${names.conditions[colour]}`}
              style={styles.day}
            >
              <Text variant="tag" tone={index === 0 ? 'gold' : 'muted'} center maxFontSizeMultiplier={1.2}>
                {format.date(date, weekdayStyle)}
              </Text>
              <ConditionRing colour={colour} size={34}>
                <Text variant="smallStrong" maxFontSizeMultiplier={1.2}>
                  {Number(date.slice(8))}
                </Text>
              </ConditionRing>
            </View>
          );
        })}
      </View>
      <View aria-hidden style={styles.legend}>
        {COLOURS.map((colour) => (
          <View key={colour} style={styles.entry}>
            <ConditionRing colour={colour} size={12} />
            <Text variant="caption" tone="muted">
              {names.conditions[colour]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingVertical: space.lg, gap: space.lg },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
