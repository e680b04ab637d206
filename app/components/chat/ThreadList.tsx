import type { Profile } from '@astro/contract';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/components/shell/banners';
import { Button, EmptyState, ErrorState, Text, Waiting } from '@/components/ui';
import { useOnline, useOpenChat, useThreads } from '@/hooks';
import { useI18n } from '@/i18n';
import type { ThreadSummary } from '@/store/chat/selectors';
import { space } from '@/theme';
import { DeleteThreadDialog } from './DeleteThreadDialog';
import { ThreadRow } from './ThreadRow';

/** A profile's threads, newest first, under the button that starts another. */
export function ThreadList({ profile }: { profile: Profile }): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  const { items, loading, failure, refresh, loadMore } = useThreads({ profileId: profile.id });
  const { askAbout, openThread } = useOpenChat();
  const [doomed, setDoomed] = useState<ThreadSummary>();

  return (
    <>
      <FlashList
        data={items}
        tabIndex={0}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            onOpen={() => openThread(item)}
            onDelete={online || item.unsaved ? () => setDoomed(item) : undefined}
          />
        )}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.head}>
            <OfflineBanner />
            <View style={styles.titles}>
              <Text variant="title" heading={1}>
                {t('chat.title')}
              </Text>
              <Text tone="muted">{t('chat.lead', { name: profile.name })}</Text>
            </View>
            <Button
              icon="plus"
              label={t('chat.newQuestion')}
              disabled={!online}
              onPress={() => askAbout(profile.id)}
            />
          </View>
        }
        ListEmptyComponent={
          loading ? (
            <Waiting />
          ) : failure ? (
            online ? (
              <ErrorState text={t(`errors.${failure.code}`)} onRetry={refresh} />
            ) : null
          ) : (
            <EmptyState icon="message-circle" title={t('chat.emptyTitle')} text={t('chat.emptyText')} />
          )
        }
      />
      {doomed && <DeleteThreadDialog thread={doomed} onClose={() => setDoomed(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  head: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  titles: { gap: space.xs },
});
