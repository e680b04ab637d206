import type { DailyOutlook } from '@astro/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n';
import { radius, size, space } from '@/theme';

export function Headline({ outlook }: { outlook: DailyOutlook }): ReactElement {
  const { t, format } = useI18n();
  return (
    <View>
      <View style={styles.top}>
        <Badge dot label={format.date(outlook.date, 'day')} style={styles.date} />
        <Touchable label={t('chart.title')} onPress={() => router.push('/chart')} style={styles.link}>
          <Text variant="smallStrong" tone="lavender">
            {t('chart.title')}
          </Text>
          <Icon name="arrow-up-right" size={size.smallIcon} tone="lavender" />
        </Touchable>
      </View>
      <Text variant="title" heading={1} testID="headline">
        {outlook.headline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  date: { alignSelf: 'center' },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radius.field },
});
