import type { LocalDate, SphereOutlook } from '@astro/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SphereRing } from '@/components/astro/ConditionRing';
import { PlanetPills } from '@/components/astro/PlanetGlyph';
import { Badge, Card, Icon, Section, Text, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n';
import { size, space, type Tone } from '@/theme';
import { WeekStrip } from './WeekStrip';

function Point({
  icon,
  tone,
  children,
}: {
  icon: IconName;
  tone: Tone;
  children: ReactElement;
}): ReactElement {
  return (
    <View style={styles.point}>
      <View style={styles.bullet}>
        <Icon name={icon} size={size.smallIcon} tone={tone} />
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

export function SphereReading({ sphere, date }: { sphere: SphereOutlook; date: LocalDate }): ReactElement {
  const { t, names } = useI18n();
  const { key, colour, prevColour } = sphere;
  const changed = colour !== prevColour;
  return (
    <>
      <View style={styles.head}>
        <SphereRing sphere={key} colour={colour} size={64} />
        <View style={styles.fill}>
          <Text variant="display" heading={1}>
            {names.spheres[key]}
          </Text>
          <View style={styles.conditions}>
            <Text variant="subheading" tone={colour} testID="condition">
              {names.conditions[colour]}
            </Text>
            {changed && (
              <Badge
                tone="lavender"
                label={t('sphere.yesterday', { condition: names.conditions[prevColour] })}
                style={styles.badge}
              />
            )}
          </View>
        </View>
      </View>

      <View style={styles.reason}>
        <Text variant="label" tone="muted" heading={2}>
          {t(changed ? 'sphere.whyChanged' : 'sphere.whyHolds')}
        </Text>
        <Text testID="reason">{sphere.reason}</Text>
        <View role="group" aria-label={t('sphere.planets')}>
          <PlanetPills planets={sphere.planets} />
        </View>
      </View>

      <Card variant="gold">
        <Text variant="label" tone="gold" heading={2}>
          {t('sphere.actions')}
        </Text>
        {sphere.actions.map((action) => (
          <Point key={action} icon="check" tone="gold">
            <Text testID="action">{action}</Text>
          </Point>
        ))}
      </Card>

      <Section title={t('sphere.week')}>
        <WeekStrip from={date} week={sphere.week} />
      </Section>

      <Section title={t('sphere.evidence')}>
        {sphere.evidence.map(({ text }) => (
          <Point key={text} icon="compass" tone="lavender">
            <Text variant="small" tone="muted">
              {text}
            </Text>
          </Point>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  fill: { flex: 1 },
  conditions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  badge: { alignSelf: 'center' },
  reason: { gap: space.md },
  point: { flexDirection: 'row', gap: space.md },
  bullet: { paddingTop: 3 },
});
