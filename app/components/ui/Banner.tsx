import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { icon: 'info', tone: 'lavender' },
  offline: { icon: 'wifi-off', tone: 'lavender' },
  warning: { icon: 'alert-triangle', tone: 'amber' },
  error: { icon: 'alert-circle', tone: 'red' },
  success: { icon: 'check-circle', tone: 'green' },
} as const;

interface BannerProps {
  text: string;
  kind?: keyof typeof KINDS;
  /** A small control after the text. */
  action?: ReactNode;
}

export function Banner({ text, kind = 'info', action }: BannerProps): ReactElement {
  const { icon, tone } = KINDS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: tint(colors[tone], 0.1), borderColor: tint(colors[tone], 0.24) },
      ]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
