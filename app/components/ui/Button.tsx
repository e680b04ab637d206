import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, gradients, radius, size, space, tint, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'outline' | 'quiet' | 'danger';

const TONES: Record<Variant, Tone> = { primary: 'onGold', outline: 'text', quiet: 'gold', danger: 'red' };

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

function GoldFill(): ReactElement {
  return (
    <LinearGradient colors={gradients.gold} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.fill} />
  );
}

export function Button({
  variant = 'primary',
  icon,
  busy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const tone = TONES[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && <GoldFill />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="strong" tone={tone} center style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: Variant;
  tone?: Tone;
}

export function IconButton({
  icon,
  variant = 'quiet',
  tone,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable style={[styles.round, styles[variant], styles.unpadded, style]} {...props}>
      {variant === 'primary' && <GoldFill />}
      <Icon name={icon} tone={tone ?? (variant === 'quiet' ? 'text' : TONES[variant])} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 14,
    paddingHorizontal: space.xl,
  },
  round: { ...centred, width: size.touch, height: size.touch },
  unpadded: { paddingVertical: 0, paddingHorizontal: 0 },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.gold },
  outline: { borderWidth: 1, borderColor: colors.outline },
  quiet: { paddingVertical: space.sm, paddingHorizontal: space.md },
  danger: { borderWidth: 1, borderColor: tint(colors.red, 0.5), backgroundColor: tint(colors.red, 0.08) },
});
