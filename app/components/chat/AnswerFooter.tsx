import type { Message } from '@astro/contract';
import { useRecyclingState } from '@shopify/flash-list';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, size, space } from '@/theme';
import { plainText } from './Markdown';

const COPIED_MS = 1_800;

function CopyButton({ text }: { text: string }): ReactElement {
  const { t } = useI18n();
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), COPIED_MS);
    return () => clearTimeout(timer);
  }, [copied]);
  return (
    <Touchable
      label={t(copied ? 'chat.copied' : 'chat.copy')}
      onPress={() => void setStringAsync(plainText(text)).then(setCopied)}
      style={styles.copy}
    >
      <Icon name={copied ? 'check' : 'copy'} size={16} tone={copied ? 'green' : 'muted'} />
    </Touchable>
  );
}

/** The foot of a finished answer: its evidence, who wrote it, and copy. */
export function AnswerFooter({ answer, onUnfold }: { answer: Message; onUnfold: () => void }): ReactElement {
  const { t } = useI18n();
  const [open, setOpen] = useRecyclingState(false, [answer.questionId]);
  return (
    <View style={styles.footer}>
      <View style={styles.bar}>
        {answer.evidence.length > 0 && (
          <Touchable
            label={t('chat.why')}
            aria-expanded={open}
            onPress={() => {
              onUnfold();
              setOpen(!open);
            }}
            style={styles.why}
          >
            <Text variant="smallStrong" tone="lavender" style={styles.shrink}>
              {t('chat.why')}
            </Text>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone="lavender" />
          </Touchable>
        )}
        <View style={styles.gap} />
        {answer.source && (
          <Badge label={t(`chat.sources.${answer.source}`)} tone="muted" style={styles.source} />
        )}
        <CopyButton text={answer.text} />
      </View>
      {open && (
        <View role="list" testID="evidence" style={styles.findings}>
          {answer.evidence.map(({ text }) => (
            <View key={text} role="listitem" style={styles.finding}>
              <Text variant="small" tone="muted" selectable>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: space.md, marginBottom: -space.md, borderTopWidth: 1, borderTopColor: colors.border },
  bar: { flexDirection: 'row', alignItems: 'center' },
  why: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  gap: { flexGrow: 1, width: space.sm },
  source: { alignSelf: 'center', maxWidth: '40%' },
  copy: { width: size.touch, marginRight: -space.md, alignItems: 'center', justifyContent: 'center' },
  findings: { gap: space.md, paddingBottom: space.lg },
  finding: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.goldLine },
});
