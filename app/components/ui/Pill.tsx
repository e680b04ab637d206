import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { tick } from './motion';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  /** Give it, with the role `radio` or `checkbox`, for a choice. Without it the pill is a gold-outlined suggestion. */
  selected?: boolean;
  icon?: IconName;
}

export function Pill({ selected, icon, onPress, style, ...props }: PillProps): ReactElement {
  const tone = selected === false ? 'text' : 'gold';
  const mark = selected ? 'check' : icon;
  return (
    <Touchable
      aria-checked={selected}
      onPress={() => {
        tick();
        onPress?.();
      }}
      style={[styles.pill, selected === false && styles.unselected, selected && styles.selected, style]}
      {...props}
    >
      {mark && <Icon name={mark} size={size.smallIcon} tone={tone} />}
      <Text variant="smallStrong" tone={tone} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

interface ChoicesProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  disabled?: boolean;
}

/** One of a few, as pills that wrap. */
export function Choices<T>({ label, options, value, onChange, disabled }: ChoicesProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.goldLine,
  },
  unselected: { borderColor: colors.edge, backgroundColor: colors.well },
  selected: { borderColor: colors.gold, backgroundColor: colors.goldWash },
  label: { flexShrink: 1 },
});
