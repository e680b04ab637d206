import type { Planet } from '@astro/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, size as sizes, space } from '@/theme';

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

// The traditional symbols on a 24-point grid, since no bundled font has them.
const GLYPHS: Record<Planet, string> = {
  sun: ring(12, 12, 8) + ring(12, 12, 0.9),
  moon: 'M8 4.2a8.2 8.2 0 1 1 0 15.6a9.5 9.5 0 0 0 0-15.6Z',
  mars: `${ring(10, 14, 5.5)}M14 10l6-6M14.5 4H20v5.5`,
  mercury: `${ring(12, 11, 4.2)}M8 2.8a4 4 0 0 0 8 0M12 15.2V22M9 19h6`,
  jupiter: 'M5.5 8c0-5 7-5.5 7-.8 0 3.3-3.5 7-7 8.8H20M16.5 5v16',
  venus: `${ring(12, 8.5, 5.3)}M12 13.8V22M8.5 18.2h7`,
  saturn: 'M9 3v14M6 6.2h6.5M9 13c1.5-4 8-4 7.5.5-.3 2.5-3 4-2.5 6.2.3 1.3 2 1.5 3 .6',
  rahu: `${ring(6.5, 18, 2.3)}${ring(17.5, 18, 2.3)}M8.6 17C9 14 6 12.5 6 9.5a6 6 0 0 1 12 0c0 3-3 4.5-2.6 7.5`,
  ketu: `${ring(6.5, 6, 2.3)}${ring(17.5, 6, 2.3)}M8.6 7C9 10 6 11.5 6 14.5a6 6 0 0 0 12 0c0-3-3-4.5-2.6-7.5`,
};

function PlanetGlyph({ planet, size }: { planet: Planet; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={GLYPHS[planet]}
        fill="none"
        stroke={colors.gold}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function PlanetTile({ planet }: { planet: Planet }): ReactElement {
  return (
    <View style={styles.tile}>
      <PlanetGlyph planet={planet} size={22} />
    </View>
  );
}

export function PlanetPills({ planets }: { planets: Planet[] }): ReactElement {
  const { names } = useI18n();
  return (
    <View style={styles.pills}>
      {planets.map((planet) => (
        <View key={planet} style={styles.pill}>
          <PlanetGlyph planet={planet} size={16} />
          <Text variant="small">{names.planets[planet]}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.goldWash,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
});
