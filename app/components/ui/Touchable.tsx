import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, size } from '@/theme';
import { useCalmMotion } from './motion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** The base of every control: a label, a role, 44 points and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const calm = useCalmMotion();
  // In a browser only a button answers to the space bar by itself.
  const onKeyDown = (event: KeyPress): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress?.()}
      {...(Platform.OS === 'web' && { onKeyDown })}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressed && !calm && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: opacity.pressed },
  shrunk: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: opacity.disabled },
});
