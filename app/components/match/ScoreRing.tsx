import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors } from '@/theme';

const STROKE_SHARE = 7 / 90;

/** A score out of 100. The figure is ordinary text over the drawing, which keeps its font in a picture. */
export function ScoreRing({ score, size }: { score: number; size: number }): ReactElement {
  const { format } = useI18n();
  const gradient = useId().replace(/\W/g, '');
  const centre = size / 2;
  const strokeWidth = size * STROKE_SHARE;
  // A point short of the edge, which a column of fractional width would shave.
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2 - 1, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} aria-hidden>
          <Defs>
            <LinearGradient id={gradient} x1="1" y1="1" x2="0" y2="0">
              <Stop offset="0.3" stopColor={colors.gold} />
              <Stop offset="1" stopColor={colors.lavender} />
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={colors.track} />
          <Circle
            {...circle}
            stroke={`url(#${gradient})`}
            strokeLinecap="round"
            strokeDasharray={[(length * score) / 100, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        </Svg>
      </View>
      <Text
        variant="title"
        tone="gold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.46 }}
      >
        {format.number(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
