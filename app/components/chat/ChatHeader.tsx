import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, BackHeader, Text } from '@/components/ui';
import { useProfile } from '@/hooks';
import { useAppSelector } from '@/hooks/useStore';
import { useI18n } from '@/i18n';
import { selectConversation } from '@/store/chat/selectors';
import { colors, size, space } from '@/theme';
import { NotSavedBadge } from './NotSavedBadge';

export function ChatHeader({ threadId }: { threadId: string }): ReactElement {
  const { t } = useI18n();
  const profileId = useAppSelector((state) => selectConversation(state, threadId)?.profileId);
  const matchId = useAppSelector((state) => selectConversation(state, threadId)?.matchId);
  const name = useProfile(profileId)?.name ?? '';
  return (
    <View style={styles.header}>
      <BackHeader trailing={<NotSavedBadge threadId={threadId} style={styles.badge} />}>
        <Avatar name={name} size={size.disc} />
        <View style={styles.words}>
          <Text variant="subheading" heading={1} numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {t(matchId ? 'chat.groundedInMatch' : 'chat.grounded')}
          </Text>
        </View>
      </BackHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  words: { flex: 1 },
  badge: { alignSelf: 'center', maxWidth: '36%' },
});
