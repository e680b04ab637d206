import type { Profile } from '@astro/contract';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar, IconButton, Text, tick, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, space } from '@/theme';

interface ProfileSwitcherProps {
  profiles: Profile[];
  activeId: string | undefined;
  onChoose: (id: string) => void;
  canAdd: boolean;
}

export function ProfileSwitcher({
  profiles,
  activeId,
  onChoose,
  canAdd,
}: ProfileSwitcherProps): ReactElement {
  const { t } = useI18n();
  const row = useRef<ScrollView>(null);
  return (
    <View style={styles.switcher}>
      <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
        <View role="radiogroup" aria-label={t('today.profiles')} style={styles.chips}>
          {profiles.map(({ id, name }) => (
            <Touchable
              key={id}
              role="radio"
              label={name}
              aria-checked={id === activeId}
              onPress={() => {
                tick();
                onChoose(id);
              }}
              // In a large family the active one may start out of sight.
              onLayout={({ nativeEvent }) => {
                if (id === activeId)
                  row.current?.scrollTo({ x: nativeEvent.layout.x - space.huge, animated: false });
              }}
              style={[styles.chip, id === activeId && styles.active]}
            >
              <Avatar name={name} size={32} />
              <Text
                variant="smallStrong"
                tone={id === activeId ? 'gold' : 'muted'}
                numberOfLines={1}
                style={styles.name}
              >
                {name}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
      <IconButton
        icon="plus"
        variant="outline"
        label={t('today.addProfile')}
        disabled={!canAdd}
        onPress={() => router.push('/profile/new')}
        style={styles.add}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // The padding leaves room for the focus ring, which a scroll view would cut off.
  scroller: { flexGrow: 0, margin: -space.xs, marginRight: 0 },
  chips: { flexDirection: 'row', gap: space.sm, padding: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 5,
    paddingRight: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.goldLine, backgroundColor: colors.goldWash },
  name: { maxWidth: 140 },
  add: { borderColor: colors.edge },
});
