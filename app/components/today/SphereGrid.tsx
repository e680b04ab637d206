import type { SphereOutlook } from '@astro/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SphereRing } from '@/components/astro/ConditionRing';
import { Badge, Rise, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, space, tint } from '@/theme';

function SphereTile({ sphere: { key, colour, prevColour } }: { sphere: SphereOutlook }): ReactElement {
  const { t, names } = useI18n();
  const changed = colour !== prevColour;
  const label = [names.spheres[key], names.conditions[colour], ...(changed ? [t('today.changed')] : [])].join(
    ', ',
  );
  return (
    <Touchable
      testID={`sphere-${key}`}
      label={label}
      onPress={() => router.push({ pathname: '/sphere/[key]', params: { key } })}
      style={styles.tile}
    >
      <LinearGradient
        colors={[tint(colors[colour], 0), tint(colors[colour], 0.13)]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Text variant="strong">{names.spheres[key]}</Text>
        <Text variant="smallStrong" tone={colour}>
          {names.conditions[colour]}
        </Text>
      </View>
      <View style={styles.top}>
        <SphereRing sphere={key} colour={colour} size={36} />
        {changed && <Badge label={t('today.changed')} tone="lavender" />}
      </View>
    </Touchable>
  );
}

export function SphereGrid({ spheres }: { spheres: SphereOutlook[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {spheres.map((sphere, index) => (
        <Rise key={sphere.key} order={Math.floor(index / 2)} style={styles.cell}>
          <SphereTile sphere={sphere} />
        </Rise>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginVertical: space.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
  tile: {
    flexGrow: 1,
    // The words come first, as in the label, and are drawn last.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    padding: space.md,
    paddingLeft: 14,
    paddingBottom: 10,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.edge,
    backgroundColor: colors.card,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 2,
    marginBottom: space.xs,
  },
});
