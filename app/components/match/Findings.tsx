import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, space, type Tone } from '@/theme';
import type { Column } from './report';

interface ListProps {
  title: string;
  tone: Tone;
  lines: string[];
  whenEmpty: string;
}

function List({ title, tone, lines, whenEmpty }: ListProps): ReactElement {
  return (
    <View style={styles.list}>
      <Text variant="label" tone={tone}>
        {title}
      </Text>
      {lines.map((line) => (
        <View key={line} style={styles.item}>
          <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
          <Text variant="small" style={styles.line}>
            {line}
          </Text>
        </View>
      ))}
      {lines.length === 0 && (
        <Text variant="small" tone="muted">
          {whenEmpty}
        </Text>
      )}
    </View>
  );
}

/** One partner's verdict, hidden alignments, cautions and small print. */
export function Findings({ column, style }: { column: Column; style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useI18n();
  return (
    <Card testID="match-findings" style={[styles.card, style]}>
      <View>
        <Text variant="heading" heading={3}>
          {column.name}
        </Text>
        <Text variant="small" tone="lavender">
          {column.verdict}
        </Text>
      </View>
      <List
        title={t('match.alignments')}
        tone="green"
        lines={column.alignments}
        whenEmpty={t('match.noAlignments')}
      />
      <List
        title={t('match.cautions')}
        tone="amber"
        lines={column.cautions}
        whenEmpty={t('match.noCautions')}
      />
      {column.notes.map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, gap: space.lg },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  dot: { width: 6, height: 6, marginTop: 7, borderRadius: radius.pill },
  line: { flex: 1 },
});
