import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tint, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** The larger, dotted badge in capitals that opens a screen. */
  dot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'gold', icon, dot, style }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, dot && styles.roomy, { backgroundColor: tint(colors[tone], 0.12) }, style]}>
      {dot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <Text variant={dot ? 'label' : 'tag'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.row,
  },
  roomy: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
