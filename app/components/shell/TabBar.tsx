import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useUnreadCount } from '@/hooks';
import { useI18n, type TextKey } from '@/i18n';
import { colors, radius, size, space } from '@/theme';

const TABS: { route: string; icon: IconName; title: TextKey }[] = [
  { route: 'index', icon: 'sun', title: 'tabs.today' },
  { route: 'ask', icon: 'message-circle', title: 'tabs.ask' },
  { route: 'match', icon: 'heart', title: 'tabs.match' },
  { route: 'alerts', icon: 'bell', title: 'tabs.alerts' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  const unread = useUnreadCount() > 0;
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, icon, title }) => {
          const tone = route === current ? 'gold' : 'muted';
          const dotted = route === 'alerts' && unread;
          return (
            <Touchable
              key={route}
              role="tab"
              label={dotted ? `${t(title)}, ${t('common.unread')}` : t(title)}
              aria-selected={route === current}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.disc, route === current && styles.active]}>
                <Icon name={icon} tone={tone} />
                {dotted && <View style={styles.unread} />}
              </View>
              <Text variant="tag" tone={tone} center maxFontSizeMultiplier={1.3}>
                {t(title)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.panel, borderTopWidth: 1, borderColor: colors.border },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    minHeight: size.tabBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: space.xs,
    borderRadius: radius.row,
  },
  disc: {
    width: size.field,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  unread: {
    position: 'absolute',
    top: 4,
    right: 14,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  active: { backgroundColor: colors.violetWash },
});
