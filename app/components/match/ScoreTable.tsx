import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, space } from '@/theme';
import { TOTAL_POINTS, type Column } from './report';
import { ScoreRing } from './ScoreRing';

const RING = 90;
/** Four of these fit side by side on a phone 320 points wide. */
const SMALL_RING = 56;

interface TableProps {
  columns: Column[];
  /** The columns are wide and seen all at once, as in the picture. */
  roomy?: boolean;
}

interface LineProps extends TableProps {
  cell: (column: Column) => ReactNode;
}

/** One cell for each partner, all as wide as each other, so that every line of the table lines up. */
function Line({ columns, roomy, cell }: LineProps): ReactElement {
  return (
    <View style={[styles.line, roomy && styles.roomy]}>
      {columns.map((column) => (
        <View key={column.partnerId} style={styles.cell}>
          {cell(column)}
        </View>
      ))}
    </View>
  );
}

export function Scores({ columns, roomy }: TableProps): ReactElement {
  const { t, format } = useI18n();
  const narrow = !roomy && columns.length > 2;
  const ring = narrow ? (SMALL_RING * 4) / columns.length : RING;
  return (
    <Card variant="feature" style={styles.card}>
      <Line
        columns={columns}
        roomy={roomy}
        cell={({ name, score, points }) => (
          <View testID="match-column" style={styles.score}>
            <View accessible role="img" aria-label={t('match.score', { name, score })}>
              <ScoreRing score={score} size={ring} />
            </View>
            <Text
              variant={narrow ? 'smallStrong' : 'heading'}
              center
              numberOfLines={narrow ? 1 : undefined}
              style={styles.name}
            >
              {name}
            </Text>
            <Text variant={narrow ? 'caption' : 'body'} tone="lavender" center style={styles.points}>
              {t('match.points', { points: format.number(points), most: TOTAL_POINTS })}
            </Text>
          </View>
        )}
      />
      <Text variant="caption" tone="muted" center>
        {t('match.scale')}
      </Text>
    </Card>
  );
}

function FactorBar({
  column,
  at,
  named,
}: {
  column: Column;
  at: number;
  named: boolean;
}): ReactElement | null {
  const { t, format } = useI18n();
  const factor = column.factors[at];
  if (!factor) return null;
  const figures = { name: column.name, points: format.number(factor.points), most: factor.maxPoints };
  return (
    <View accessible role="img" aria-label={t('match.factorPoints', figures)} style={styles.bar}>
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${factor.score}%` }]} />
      </View>
      <View>
        <Text variant="smallStrong">{t('match.points', figures)}</Text>
        {named && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {column.name}
          </Text>
        )}
      </View>
    </View>
  );
}

export function Factors({ columns, roomy }: TableProps): ReactElement {
  // On a phone the heads of the columns have scrolled away, so each bar says whose it is.
  const named = !roomy && columns.length > 1;
  return (
    <Card style={[styles.card, styles.factors]}>
      {columns[0]?.factors.map(({ key, name, plainName, meaning }, at) => (
        <View key={key} testID="match-factor" style={styles.factor}>
          <View>
            <View style={styles.names}>
              <Text variant="strong" heading={3}>
                {plainName}
              </Text>
              <Text variant="smallStrong" tone="gold">
                {name}
              </Text>
            </View>
            <Text variant="small" tone="muted">
              {meaning}
            </Text>
          </View>
          <Line
            columns={columns}
            roomy={roomy}
            cell={(column) => <FactorBar column={column} at={at} named={named} />}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, gap: space.lg },
  line: { flexDirection: 'row', gap: space.sm },
  // Two cards' padding and the gap between them: the cells then stand over the cards of findings.
  roomy: { gap: 2 * space.lg + space.md },
  cell: { flex: 1, minWidth: 0 },
  score: { flexGrow: 1, alignItems: 'center' },
  // Level with its neighbours, however tall their names are.
  points: { marginTop: 'auto' },
  name: { marginTop: space.sm },
  factors: { gap: space.xl },
  factor: { gap: space.md },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  bar: { gap: space.xs },
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.track },
  filled: { height: 4, borderRadius: radius.pill, backgroundColor: colors.gold },
});
