import type { AlertHit } from '@astro/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Row } from '@/components/ui';
import { useProfile } from '@/hooks';
import { useI18n } from '@/i18n';
import { colors, radius, space } from '@/theme';

export function HitRow({ hit }: { hit: AlertHit }): ReactElement {
  const { t, format } = useI18n();
  const name = useProfile(hit.profileId)?.name;
  const dates = format.span({ from: hit.windowStart, to: hit.windowEnd }, 'short');
  const subtitle = name ? `${dates} · ${name}` : dates;
  return (
    <Row
      card
      testID="alert-hit"
      leading={<IconDisc name="bell" tone={hit.read ? 'lavender' : 'gold'} />}
      title={hit.title}
      subtitle={subtitle}
      label={hit.read ? undefined : `${t('alerts.unread')}, ${hit.title}, ${subtitle}`}
      trailing={hit.read ? null : <View testID="unread-dot" style={styles.dot} />}
      onPress={() => router.push(`/hit/${hit.id}`)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.gold },
});
