import type { Planet, Sign } from '@astro/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { formatDegree, useI18n } from '@/i18n';
import { space } from '@/theme';
import { PlanetTile } from './PlanetGlyph';

interface PlanetRowProps {
  position: { planet: Planet; sign: Sign; degree: number; house: number | null; retrograde: boolean };
  /** Short facts that follow the house and the retrograde mark. */
  facts: (string | false)[];
  testID: string;
  children?: ReactNode;
}

/** Where one planet stands, at birth or today. */
export function PlanetRow({ position, facts, testID, children }: PlanetRowProps): ReactElement {
  const { t, names } = useI18n();
  const { planet, sign, degree, house, retrograde } = position;
  const details = [
    house && t('chart.house', { number: house }),
    retrograde && t('chart.retrograde'),
    ...facts,
  ];
  return (
    <View testID={testID} accessible style={styles.row}>
      <PlanetTile planet={planet} />
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="strong">{names.planets[planet]}</Text>
          <Text variant="smallStrong" tone="lavender">
            {`${names.signs[sign]} ${formatDegree(degree)}`}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  words: { flex: 1, gap: space.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
