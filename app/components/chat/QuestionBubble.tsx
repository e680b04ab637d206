import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { gradients } from '@/theme';
import { bubbles } from './bubbles';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <LinearGradient testID="question" colors={gradients.violet} end={{ x: 1, y: 1 }} style={bubbles.question}>
      <Text selectable>{text}</Text>
    </LinearGradient>
  );
}
