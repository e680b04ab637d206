import { SIGNS, type Chart } from '@astro/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius } from '@/theme';
import { cellsOf, LINES, risingShape, type Box, type ChartStyle } from './layouts';

const CROWDED = 3;

function placed([left, top, width, height]: Box): ViewStyle {
  return { left: `${left}%`, top: `${top}%`, width: `${width}%`, height: `${height}%` };
}

/** A picture of what the list of planets under it says in words. */
export function SquareChart({ chart, style }: { chart: Chart; style: ChartStyle }): ReactElement {
  const { t, names } = useI18n();
  return (
    <View role="img" accessible aria-label={t(`chart.${style}`)} style={styles.frame}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%">
        {chart.ascendant && (
          <Path d={risingShape(style, chart.ascendant)} fill={colors.gold} fillOpacity={0.1} />
        )}
        <Path d={LINES[style]} stroke={colors.gold} strokeOpacity={0.45} strokeWidth={0.3} fill="none" />
        {style === 'south' &&
          [16, 10, 2].map((r) => (
            <Circle key={r} cx={50} cy={50} r={r} stroke={colors.goldLine} strokeWidth={0.2} fill="none" />
          ))}
      </Svg>
      {cellsOf(style, chart.ascendant).map(({ sign, body, mark }) => {
        const planets = chart.planets.filter((placement) => placement.sign === sign);
        const variant = planets.length > CROWDED ? 'tag' : 'smallStrong';
        return (
          <View key={sign} testID={`cell-${sign}`} style={StyleSheet.absoluteFill}>
            <View style={[styles.box, placed(mark)]}>
              <Text
                variant="caption"
                tone="muted"
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.mark}
              >
                {style === 'north' ? SIGNS.indexOf(sign) + 1 : names.signs[sign]}
              </Text>
            </View>
            <View style={[styles.box, placed(body)]}>
              {sign === chart.ascendant && (
                <Text variant={variant} tone="gold" allowFontScaling={false}>
                  {t('chart.ascendantShort')}
                </Text>
              )}
              {planets.map(({ planet, retrograde }) => (
                <Text key={planet} variant={variant} allowFontScaling={false}>
                  {/* The nodes always run backwards, and by custom are not marked. */}
                  {retrograde && planet !== 'rahu' && planet !== 'ketu'
                    ? `(${names.planetsShort[planet]})`
                    : names.planetsShort[planet]}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.field / 2,
    borderWidth: 1,
    borderColor: colors.goldLine,
    backgroundColor: colors.card,
  },
  box: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 5,
  },
  mark: { fontSize: 11 },
});
