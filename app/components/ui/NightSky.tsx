import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/theme';
import { Moving } from './motion';

const TWINKLE = { from: { opacity: 1 }, to: { opacity: 0.25 } };

/** A fixed number from 0 to 1, so that the stars stand in the same places on every screen. */
const scatter = (seed: number): number => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

// Three layers that fade out of step cost less than 36 stars that each twinkle.
const LAYERS = [3000, 4000, 5000].map((duration, layer) => ({
  duration,
  stars: Array.from({ length: 12 }, (_, star) => {
    const seed = (layer * 12 + star) * 3;
    return {
      cx: `${scatter(seed + 1) * 100}%`,
      cy: `${scatter(seed + 2) * 100}%`,
      r: 0.5 + scatter(seed + 3) * 0.7,
    };
  }),
}));

export function NightSky(): ReactElement {
  const glow = useId();
  return (
    <View aria-hidden style={styles.sky}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={glow} cx="10%" cy="8%" r="70%">
            <Stop offset={0} stopColor={colors.violet} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.violet} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${glow})`} />
      </Svg>
      {LAYERS.map(({ duration, stars }) => (
        <Moving
          key={duration}
          style={StyleSheet.absoluteFill}
          animation={{
            animationName: TWINKLE,
            animationDuration: duration,
            animationDirection: 'alternate',
            animationIterationCount: 'infinite',
          }}
        >
          <Svg width="100%" height="100%">
            {stars.map((star) => (
              <Circle key={star.cx} {...star} fill={colors.lavender} opacity={0.45} />
            ))}
          </Svg>
        </Moving>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ sky: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
