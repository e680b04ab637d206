import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, space } from '@/theme';
import { fontsSettled } from '@/theme/fonts';
import { Findings } from './Findings';
import type { Report } from './report';
import { Factors, Scores } from './ScoreTable';

const COLUMN = 320;
const NARROWEST = 560;

interface ReportStillProps {
  report: Report;
  /** Called once, when it is laid out in its own fonts. */
  onReady: (view: View) => void;
}

/** The report for a picture: beside the screen, where nothing scrolls, moves or is cut short. */
export function ReportStill({ report: { baseName, columns }, onReady }: ReportStillProps): ReactElement {
  const { t } = useI18n();
  const view = useRef<View>(null);
  const started = useRef(false);

  async function settle(): Promise<void> {
    if (started.current) return;
    started.current = true;
    await fontsSettled();
    await new Promise(requestAnimationFrame);
    if (view.current) onReady(view.current);
  }

  return (
    <View aria-hidden style={styles.aside}>
      <View
        ref={view}
        testID="report-still"
        collapsable={false}
        onLayout={settle}
        style={[styles.page, { width: Math.max(NARROWEST, columns.length * COLUMN + 2 * space.xxl) }]}
      >
        <View style={styles.head}>
          <Text variant="strong" tone="gold">
            {`${t('common.appName')} · ${t('match.report')}`}
          </Text>
          <Text variant="display">{t('match.comparedWith', { name: baseName })}</Text>
        </View>
        <Scores columns={columns} roomy />
        <Factors columns={columns} roomy />
        <View style={styles.findings}>
          {columns.map((column) => (
            <Findings key={column.partnerId} column={column} style={styles.column} />
          ))}
        </View>
        <Text variant="caption" tone="muted" center>
          {t('settings.guidance')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { position: 'absolute', top: 0, left: '100%', pointerEvents: 'none' },
  page: { padding: space.xxl, gap: space.md, backgroundColor: colors.page },
  head: { gap: space.xs, marginBottom: space.md },
  findings: { flexDirection: 'row', gap: space.md, marginBottom: space.md },
  column: { flex: 1 },
});
