import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface GroupProps {
  label: string;
  /** Stands under the card, such as the outcome of what a row did. */
  note?: ReactNode;
  children: ReactNode;
}

/** A labelled card of rows. */
export function Group({ label, note, children }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="label" tone="muted" heading={2}>
        {label}
      </Text>
      <Card variant="list">{children}</Card>
      {note}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
