import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Section, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { size, space } from '@/theme';
import { Findings } from './Findings';
import type { Report } from './report';
import { Factors, Scores } from './ScoreTable';

/** The report on a phone: the figures of all partners fit its width, and their prose scrolls sideways. */
export function ReportView({ report, actions }: { report: Report; actions: ReactNode }): ReactElement {
  const { t } = useI18n();
  const { columns, baseName } = report;
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * space.gutter;
  // The next card shows at the edge, which says that there is more.
  const width = columns.length > 1 ? room - space.xxl : room;
  return (
    <>
      <Text variant="title" heading={2}>
        {t('match.comparedWith', { name: baseName })}
      </Text>
      <Scores columns={columns} />
      {actions}
      <Section title={t('match.factors')}>
        <Factors columns={columns} />
      </Section>
      <Section title={t('match.details')}>
        <ScrollView
          horizontal
          tabIndex={0}
          snapToInterval={width + space.md}
          decelerationRate="fast"
          style={styles.strip}
          contentContainerStyle={styles.cards}
        >
          {columns.map((column) => (
            <Findings key={column.partnerId} column={column} style={{ width }} />
          ))}
        </ScrollView>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  cards: { paddingHorizontal: space.gutter, gap: space.md },
});
