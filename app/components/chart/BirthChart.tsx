import type { Chart, Language, LocalDate } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanetRow } from '@/components/astro/PlanetRow';
import { Banner, Card, Choices, Section, Text } from '@/components/ui';
import { formatDegree, formatOffset, useI18n } from '@/i18n';
import { space } from '@/theme';
import type { ChartStyle } from './layouts';
import { Periods } from './Periods';
import { SquareChart } from './SquareChart';

const SOUTHERN_LANGUAGES: Language[] = ['ta', 'te', 'kn', 'ml'];
const STYLES: ChartStyle[] = ['north', 'south'];

function Fact({ label, value, detail }: { label: string; value: string; detail: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" tone="lavender">
        {detail}
      </Text>
    </View>
  );
}

/** What an unknown birth time leaves in doubt. */
function Doubts({ moonRange }: Pick<Chart, 'moonRange'>): ReactElement {
  const { t, names } = useI18n();
  const ends = (list: string[]) => ({ first: list[0] ?? '', second: list.at(-1) ?? '' });
  const signs = moonRange?.signs.map((sign) => names.signs[sign]) ?? [];
  const stars = moonRange?.nakshatras.map((star) => names.nakshatras[star]) ?? [];
  return (
    <View style={styles.group}>
      <Banner text={t('chart.noTime')} />
      {signs.length > 1 && <Banner kind="warning" text={t('chart.moonSignUnsure', ends(signs))} />}
      {stars.length > 1 && <Banner kind="warning" text={t('chart.moonStarUnsure', ends(stars))} />}
    </View>
  );
}

export function BirthChart({ chart, today }: { chart: Chart; today: LocalDate }): ReactElement {
  const { t, names, language } = useI18n();
  const [chosen, choose] = useState<ChartStyle>(SOUTHERN_LANGUAGES.includes(language) ? 'south' : 'north');
  // The North Indian chart is drawn from the ascendant, so it cannot be drawn without one.
  const style = chart.ascendant ? chosen : 'south';
  const moon = chart.planets.find(({ planet }) => planet === 'moon');
  return (
    <>
      <View style={styles.facts}>
        {chart.ascendant && (
          <Fact
            label={t('chart.ascendant')}
            value={names.signs[chart.ascendant]}
            detail={formatDegree(chart.ascendantDegree ?? 0)}
          />
        )}
        {moon && (
          <>
            <Fact
              label={t('chart.moonSign')}
              value={names.signs[moon.sign]}
              detail={formatDegree(moon.degree)}
            />
            <Fact
              label={t('chart.birthStar')}
              value={names.nakshatras[moon.nakshatra]}
              detail={t('chart.pada', { number: moon.pada })}
            />
          </>
        )}
      </View>

      <View style={styles.group}>
        <SquareChart chart={chart} style={style} />
        <Text variant="caption" tone="muted">
          {t(`chart.${style}Key`)}
        </Text>
        {chart.ascendant ? (
          <Choices
            label={t('chart.style')}
            options={STYLES.map((value) => ({ value, label: t(`chart.${value}`) }))}
            value={style}
            onChange={choose}
          />
        ) : (
          <Doubts moonRange={chart.moonRange} />
        )}
      </View>

      <Section title={t('chart.planets')}>
        <Card variant="list">
          {chart.planets.map((placement) => (
            <PlanetRow
              key={placement.planet}
              testID={`placement-${placement.planet}`}
              position={placement}
              facts={[names.dignities[placement.dignity], placement.combust && t('chart.combust')]}
            >
              <Text variant="caption" tone="muted">
                {[
                  names.nakshatras[placement.nakshatra],
                  t('chart.pada', { number: placement.pada }),
                  t('chart.navamsa', { sign: names.signs[placement.navamsa] }),
                ].join(' · ')}
              </Text>
            </PlanetRow>
          ))}
        </Card>
      </Section>

      <Periods dashas={chart.dashas} today={today} />

      <Text variant="small" tone="muted">
        {t('chart.conventions', {
          ayanamsa: formatDegree(chart.ayanamsa),
          offset: formatOffset(chart.utcOffsetSeconds),
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  fact: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  group: { gap: space.md },
});
