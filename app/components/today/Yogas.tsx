import type { DailyOutlook } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanetPills } from '@/components/astro/PlanetGlyph';
import { Badge, Button, Card, Section, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { space } from '@/theme';

const SHOWN_AT_FIRST = 3;

export function Yogas({ yogas }: Pick<DailyOutlook, 'yogas'>): ReactElement {
  const { t } = useI18n();
  const [unfolded, setUnfolded] = useState(false);
  const awakeFirst = [...yogas].sort((a, b) => Number(b.awake) - Number(a.awake));
  const shown = unfolded ? awakeFirst : awakeFirst.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('today.yogas')} lead={t(yogas.length ? 'today.yogasLead' : 'today.noYogas')}>
      {shown.length > 0 && (
        <Card variant="list">
          {shown.map((yoga) => (
            <View key={yoga.key} testID="yoga" accessible style={styles.yoga}>
              <View style={styles.head}>
                <Text variant="subheading">{yoga.name}</Text>
                {yoga.awake && <Badge label={t('today.yogaAwake')} icon="sunrise" style={styles.badge} />}
              </View>
              <Text variant="small" tone="muted">
                {yoga.description}
              </Text>
              <PlanetPills planets={yoga.planets} />
            </View>
          ))}
          {shown.length < yogas.length && (
            <Button
              variant="quiet"
              icon="chevron-down"
              label={t('today.showAll', { total: yogas.length })}
              onPress={() => setUnfolded(true)}
            />
          )}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  yoga: { gap: space.sm, padding: space.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  badge: { alignSelf: 'center' },
});
