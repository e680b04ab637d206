import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useI18n } from '@/i18n';
import { colors, size, space } from '@/theme';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Moving } from './motion';
import { Text } from './Text';

const ORBIT = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: 3200,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

export function Waiting({ caption }: { caption?: string }): ReactElement {
  const { t } = useI18n();
  const words = caption ?? t('common.loading');
  return (
    <View role="progressbar" aria-label={words} style={styles.state}>
      <Moving animation={ORBIT}>
        <Svg width={72} height={72}>
          <Circle cx={36} cy={36} r={31} stroke={colors.edge} fill="none" />
          <Circle cx={36} cy={36} r={18} stroke={colors.edge} fill="none" />
          <Circle cx={36} cy={36} r={6} fill={colors.gold} />
          <Circle cx={36} cy={5} r={4} fill={colors.lavender} />
          <Circle cx={23.3} cy={48.7} r={2.5} fill={colors.text} />
        </Svg>
      </Moving>
      <Text tone="muted" center>
        {words}
      </Text>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The one thing to do next. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} size={56} />
      <Text variant="heading" heading={2} center>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" center style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

export function ErrorState({ text, onRetry }: { text: string; onRetry: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="cloud-off"
      title={t('common.failed')}
      text={text}
      action={<Button label={t('common.retry')} variant="outline" icon="refresh-cw" onPress={onRetry} />}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
  },
  text: { maxWidth: size.dialog, marginBottom: space.sm },
});
