import type { Chart, LocalDate, Span } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Section, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, size, space } from '@/theme';

// A period's last date is the next one's first.
const runsOn = ({ from, to }: Span, date: LocalDate): boolean => from <= date && date < to;

export function Periods({ dashas, today }: Pick<Chart, 'dashas'> & { today: LocalDate }): ReactElement {
  const { t, names, format } = useI18n();
  const [open, setOpen] = useState(dashas.find((dasha) => runsOn(dasha, today))?.from);
  return (
    <Section title={t('chart.periods')} lead={t('chart.periodsLead')}>
      <View style={styles.timeline}>
        {dashas.map((dasha) => {
          const running = runsOn(dasha, today);
          const unfolded = dasha.from === open;
          return (
            <View key={dasha.from}>
              <Touchable
                label={[
                  names.planets[dasha.lord],
                  format.span(dasha),
                  ...(running ? [t('chart.now')] : []),
                ].join(', ')}
                aria-expanded={unfolded}
                onPress={() => setOpen(unfolded ? undefined : dasha.from)}
                style={styles.period}
              >
                <View style={[styles.dot, dasha.to <= today && styles.passed, running && styles.running]} />
                <View style={styles.words}>
                  <Text variant="strong" tone={running ? 'gold' : 'text'}>
                    {names.planets[dasha.lord]}
                  </Text>
                  <Text variant="small" tone="muted">
                    {format.span(dasha)}
                  </Text>
                </View>
                {running && <Badge label={t('chart.now')} style={styles.badge} />}
                <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
              </Touchable>
              {unfolded &&
                dasha.subPeriods.map((sub) => {
                  const now = runsOn(sub, today);
                  return (
                    <View key={sub.lord} accessible style={[styles.sub, now && styles.runningSub]}>
                      <Text variant={now ? 'smallStrong' : 'small'} tone={now ? 'gold' : 'text'}>
                        {names.planets[sub.lord]}
                      </Text>
                      <Text variant="small" tone={now ? 'gold' : 'muted'}>
                        {format.span(sub)}
                      </Text>
                    </View>
                  );
                })}
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const DOT = 11;

const styles = StyleSheet.create({
  timeline: { marginLeft: DOT / 2, borderLeftWidth: 1, borderColor: colors.track },
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    minHeight: size.field,
  },
  dot: {
    width: DOT,
    height: DOT,
    marginLeft: -(DOT + 1) / 2,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  passed: { backgroundColor: colors.outline },
  running: {
    backgroundColor: colors.gold,
    borderColor: colors.gold,
    boxShadow: `0 0 0 4px ${colors.goldWash}`,
  },
  words: { flex: 1 },
  badge: { alignSelf: 'center' },
  sub: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginLeft: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
  runningSub: { backgroundColor: colors.goldWash },
});
