import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Section, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, space } from '@/theme';

interface MindQuestionsProps {
  questions: string[];
  onOpen: (index: number) => void;
}

export function MindQuestions({ questions, onOpen }: MindQuestionsProps): ReactElement {
  const { t } = useI18n();
  return (
    <Section title={t('today.mind')}>
      <View style={styles.list}>
        {questions.map((question, index) => (
          <Touchable
            key={question}
            testID="mind-question"
            label={question}
            onPress={() => onOpen(index)}
            style={styles.row}
          >
            <Icon name="message-circle" size={18} tone="gold" />
            <Text style={styles.question}>{question}</Text>
            <Icon name="chevron-right" size={18} tone="muted" />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  question: { flex: 1 },
});
