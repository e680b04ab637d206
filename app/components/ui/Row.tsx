import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '@/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  subtitle?: string;
  /** What a screen reader says, where the title and subtitle are not enough. */
  label?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  tone?: Tone;
  /** Stands on the page as a card of its own, not inside one. */
  card?: boolean;
}

export function Row({
  title,
  subtitle,
  label,
  icon,
  leading,
  trailing,
  tone,
  card,
  style,
  ...props
}: RowProps): ReactElement {
  const look = [styles.row, card && styles.card, style];
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && props.onPress ? (
        <Icon name="chevron-right" size={18} tone="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return props.onPress ? (
    <Touchable label={label ?? (subtitle ? `${title}, ${subtitle}` : title)} style={look} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={look} testID={props.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
  },
  card: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1 },
});
