import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radius, size as sizes } from '@/theme';
import { Text } from './Text';

// With its marks, so that an Indic initial keeps its vowel.
const INITIAL = /\p{L}\p{M}*|\p{Extended_Pictographic}|\p{N}/u;

interface AvatarProps {
  name: string;
  size?: number;
  ringed?: boolean;
}

export function Avatar({ name, size = sizes.avatar, ringed }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }, ringed && styles.ringed]}>
      <LinearGradient colors={gradients.violet} style={StyleSheet.absoluteFill} />
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.7 }}
      >
        {INITIAL.exec(name)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  ringed: { borderWidth: 1.5, borderColor: colors.gold },
});
