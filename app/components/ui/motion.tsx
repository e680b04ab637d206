import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, type ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { space, timing } from '@/theme';

/** Whether the user asked the system for less motion. Everything that moves asks here. */
export function useCalmMotion(): boolean {
  return useReducedMotion();
}

interface MovingProps extends ViewProps {
  animation: Pick<CSSAnimationProperties, 'animationName'> & {
    animationDuration: number;
    animationDelay?: number;
    animationDirection?: 'alternate';
    animationFillMode?: 'backwards';
    animationIterationCount?: 'infinite';
    animationTimingFunction?: 'linear' | 'ease-in-out' | 'ease-out';
  };
}

/** A view that plays a keyframe animation, or stands still under reduced motion. */
export function Moving({ animation, style, ...props }: MovingProps): ReactElement {
  return <Animated.View style={[style, useCalmMotion() ? undefined : animation]} {...props} />;
}

const RISE = {
  from: { opacity: 0, transform: [{ translateY: space.md }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

/** Fades and rises into place; `order` staggers the items of a group. */
export function Rise({ order = 0, ...props }: ViewProps & { order?: number }): ReactElement {
  return (
    <Moving
      animation={{
        animationName: RISE,
        animationDuration: timing.rise,
        animationDelay: order * timing.stagger,
        animationFillMode: 'backwards',
        animationTimingFunction: 'ease-out',
      }}
      {...props}
    />
  );
}

/** The light tap that goes with a choice or a send. */
export function tick(): void {
  if (Platform.OS !== 'web') void Haptics.selectionAsync();
}
