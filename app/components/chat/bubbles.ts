import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';

const TAIL = 4;

const bubble = { borderRadius: radius.bubble, paddingVertical: space.md, paddingHorizontal: space.lg };

export const bubbles = StyleSheet.create({
  question: { ...bubble, alignSelf: 'flex-end', maxWidth: '78%', borderBottomRightRadius: TAIL },
  answer: {
    ...bubble,
    borderBottomLeftRadius: TAIL,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
