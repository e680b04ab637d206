import type { Colour, Sphere } from '@astro/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui';
import { colors } from '@/theme';

// The ring's length says the same as its colour, for those who cannot tell the colours apart.
const FILLED: Record<Colour, number> = { green: 1, amber: 2 / 3, red: 1 / 3 };

const ICONS: Record<Sphere, IconName> = {
  career: 'briefcase',
  relationships: 'heart',
  finance: 'credit-card',
  health: 'activity',
  family: 'home',
  education: 'book-open',
  investment: 'trending-up',
  sudden_events: 'zap',
};

const STROKE = 2.5;

interface RingProps {
  colour: Colour;
  size: number;
}

export function ConditionRing({
  colour,
  size,
  children,
}: RingProps & { children?: ReactNode }): ReactElement {
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing} aria-hidden>
        <Circle {...circle} stroke={colors[colour]} strokeOpacity={0.18} />
        <Circle
          {...circle}
          stroke={colors[colour]}
          strokeLinecap="round"
          strokeDasharray={[length * FILLED[colour], length]}
        />
      </Svg>
      {children}
    </View>
  );
}

export function SphereRing({ sphere, colour, size }: RingProps & { sphere: Sphere }): ReactElement {
  return (
    <ConditionRing colour={colour} size={size}>
      <Icon name={ICONS[sphere]} size={Math.round(size * 0.42)} />
    </ConditionRing>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
