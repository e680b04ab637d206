import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, gradients, radius, space } from '@/theme';
import { Text } from './Text';

interface CardProps extends ViewProps {
  /** `list` holds rows, `gold` advice, and `feature` the one card that leads a screen. */
  variant?: 'plain' | 'list' | 'gold' | 'feature';
}

export function Card({ variant = 'plain', style, children, ...props }: CardProps): ReactElement {
  return (
    <View style={[styles.card, styles[variant], style]} {...props}>
      {variant === 'feature' && (
        <LinearGradient
          colors={gradients.feature}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

interface SectionProps {
  title: string;
  lead?: string;
  /** A small control opposite the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, lead, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHead}>
        <Text variant="heading" heading={2} style={styles.sectionTitle}>
          {title}
        </Text>
        {action}
      </View>
      {lead ? (
        <Text variant="small" tone="muted" style={styles.lead}>
          {lead}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.edge,
    backgroundColor: colors.card,
    padding: space.xl,
    gap: space.md,
  },
  plain: {},
  list: { padding: space.sm, gap: 0 },
  gold: { backgroundColor: colors.goldGround, borderColor: colors.goldLine, borderTopColor: colors.goldLine },
  feature: { backgroundColor: colors.clear, overflow: 'hidden' },
  section: { gap: space.md },
  sectionHead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lead: { marginTop: -space.sm },
  sectionTitle: { flex: 1 },
});
