import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PullToRefresh, Screen, HomeHeader } from '@/components/ui';
import type { List } from '@/hooks/useLists';
import { space } from '@/theme';
import { OfflineBanner } from './banners';
import { Unloaded } from './Unloaded';

interface ListScreenProps<Item> {
  list: List<Item>;
  row: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** A tab that ends in a paged list. */
export function ListScreen<Item extends { id: string }>({
  list,
  row,
  empty,
  children,
}: ListScreenProps<Item>): ReactElement {
  return (
    <Screen header={<HomeHeader />} scroll={false}>
      <FlashList
        data={list.items}
        tabIndex={0}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        onEndReached={list.loadMore}
        refreshControl={<PullToRefresh onRefresh={list.refresh} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.head}>
            <OfflineBanner />
            {children}
          </View>
        }
        ListEmptyComponent={<Unloaded state={list}>{empty}</Unloaded>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  head: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
});
