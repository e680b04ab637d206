import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Moving } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, typography } from '@/theme';

const HOP = {
  animationName: {
    from: { opacity: 0.45, transform: [{ translateY: 2 }] },
    to: { opacity: 1, transform: [{ translateY: -3 }] },
  },
  animationDuration: 420,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

export function TypingDots(): ReactElement {
  const { t } = useI18n();
  return (
    <View accessible role="progressbar" aria-label={t('chat.waiting')} style={styles.dots}>
      {[0, 140, 280].map((delay) => (
        <Moving key={delay} animation={{ ...HOP, animationDelay: delay }} style={styles.dot} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: typography.body.lineHeight, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.lavender },
});
