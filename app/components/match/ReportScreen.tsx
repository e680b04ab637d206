import type { Match } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MatchConversation } from '@/components/chat/MatchConversation';
import { OfflineBanner } from '@/components/shell/banners';
import { DeleteDialog } from '@/components/shell/DeleteDialog';
import { BackHeader, Banner, Button, goBack, IconButton, Screen, Sheet } from '@/components/ui';
import { useOnline, useProfiles } from '@/hooks';
import { useI18n } from '@/i18n';
import { saveImage, shareImage } from '@/services/image';
import { safeFileName, type ImageOutcome } from '@/services/imageFile';
import { useDeleteMatchMutation } from '@/store/api';
import { colors, space } from '@/theme';
import { reportOf } from './report';
import { ReportStill } from './ReportStill';
import { ReportView } from './ReportView';

const EXPORTS = { download: saveImage, share: shareImage };
type Export = keyof typeof EXPORTS;

const ASK_BUTTON = 56;

export function ReportScreen({ match }: { match: Match }): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  const report = reportOf(match, useProfiles());
  const [deleteMatch] = useDeleteMatchMutation();
  const [overlay, setOverlay] = useState<'chat' | 'delete' | null>(null);
  const [exporting, setExporting] = useState<Export>();
  const [outcome, setOutcome] = useState<ImageOutcome | 'failed'>();
  const close = (): void => setOverlay(null);

  async function finish(kind: Export, still: View): Promise<void> {
    const name = safeFileName([t('match.report'), report.baseName, ...report.partnerNames]);
    setOutcome(await EXPORTS[kind](still, name).catch(() => 'failed' as const));
    setExporting(undefined);
  }

  const exportButton = (kind: Export, icon: 'download' | 'share-2'): ReactElement => (
    <Button
      label={t(`match.${kind}`)}
      icon={icon}
      variant="outline"
      busy={exporting === kind}
      disabled={exporting !== undefined && exporting !== kind}
      onPress={() => {
        setOutcome(undefined);
        setExporting(kind);
      }}
      style={styles.export}
    />
  );

  const deleteButton = (
    <IconButton
      icon="trash-2"
      tone="muted"
      label={t('match.delete')}
      disabled={!online}
      onPress={() => setOverlay('delete')}
    />
  );

  return (
    <View style={styles.page}>
      <Screen
        header={<BackHeader title={t('match.report')} trailing={deleteButton} />}
        contentStyle={styles.content}
        footer={
          <IconButton
            icon="message-circle"
            variant="primary"
            label={t('match.ask')}
            onPress={() => setOverlay('chat')}
            style={styles.ask}
          />
        }
      >
        <OfflineBanner />
        {report.columns.length < report.partnerNames.length && <Banner text={t('errors.chart_pending')} />}
        {report.columns.length > 0 && (
          <ReportView
            report={report}
            actions={
              <View style={styles.actions}>
                <View style={styles.exports}>
                  {exportButton('download', 'download')}
                  {exportButton('share', 'share-2')}
                </View>
                {outcome === 'saved' && <Banner kind="success" text={t('match.saved')} />}
                {outcome === 'failed' && <Banner kind="error" text={t('match.exportFailed')} />}
              </View>
            }
          />
        )}
      </Screen>
      {exporting && <ReportStill report={report} onReady={(still) => void finish(exporting, still)} />}
      <Sheet fill visible={overlay === 'chat'} title={t('match.ask')} onClose={close}>
        <MatchConversation match={match} onLeave={close} />
      </Sheet>
      {overlay === 'delete' && (
        <DeleteDialog
          title={t('match.deleteTitle')}
          message={t('match.deleteText')}
          remove={() => deleteMatch(match.id)}
          onDeleted={goBack}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: ASK_BUTTON + space.huge },
  actions: { gap: space.md, marginTop: -space.sm },
  exports: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  export: { flexGrow: 1, paddingVertical: space.md },
  ask: {
    position: 'absolute',
    right: space.lg,
    bottom: space.xl,
    width: ASK_BUTTON,
    height: ASK_BUTTON,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
});
