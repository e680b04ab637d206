import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/theme';

/** The drawing over the headline, in whatever room is left: a chart at the centre of the zodiac's 27 nakshatras. */
export function Orbits(): ReactElement {
  return (
    <View aria-hidden style={styles.place}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="-100 -100 200 200"
        fill="none"
        stroke={colors.gold}
        strokeWidth={0.5}
      >
        <Circle r={96} strokeOpacity={0.55} />
        <Circle
          r={92}
          strokeOpacity={0.55}
          strokeWidth={8}
          strokeDasharray={[0.4, (2 * Math.PI * 92) / 27 - 0.4]}
        />
        <Circle r={88} strokeOpacity={0.55} />
        <Circle r={66} strokeOpacity={0.3} />
        <Path d="M-34-34H34V34H-34ZM-34-34 34 34M34-34-34 34M0-34 34 0 0 34-34 0Z" strokeOpacity={0.8} />
        <Circle r={48} strokeOpacity={0.3} />
        <Circle r={3.5} fill={colors.gold} />
        <Circle cx={-62} cy={-22.6} r={2.4} fill={colors.lavender} stroke="none" />
        <Circle cx={-24} cy={41.6} r={1.6} fill={colors.text} stroke="none" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ place: { flex: 1, maxHeight: 280, overflow: 'hidden' } });
