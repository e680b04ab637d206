import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size as sizes, tint, type Tone } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = sizes.icon, tone = 'text' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={colors[tone]} style={{ lineHeight: size }} />
    </View>
  );
}

/** An icon on a disc of its own tint. */
export function IconDisc({ name, size = sizes.disc, tone = 'lavender' }: IconProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint(colors[tone], 0.12) }]}>
      <Icon name={name} size={Math.round(size * 0.45)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
