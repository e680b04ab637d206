import type { Message } from '@astro/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { useI18n } from '@/i18n';
import { messageKey } from '@/store/chat/messages';
import { colors, space } from '@/theme';
import { Answer, type AnswerActions } from './Answer';
import { QuestionBubble } from './QuestionBubble';
import { useFollowing } from './useFollowing';

interface MessageListProps extends AnswerActions {
  messages: Message[];
  answering: boolean;
  onEarlier?: () => void;
}

export function MessageList({
  messages,
  answering,
  onEarlier,
  onAsk,
  onRetry,
  onAskOnTheirs,
}: MessageListProps): ReactElement {
  const { t } = useI18n();
  const list = useRef<FlashListRef<Message>>(null);
  // One question with its answer is read from the top, and a longer thread from where it left off.
  const [fromEnd] = useState(messages.length > 2);
  const { away, follow, release, keepUp, onScroll } = useFollowing(list, fromEnd);

  useEffect(() => {
    if (answering) follow();
  }, [answering, follow]);

  return (
    <View style={styles.fill} onLayout={keepUp}>
      <FlashList
        ref={list}
        testID="messages"
        tabIndex={0}
        data={messages}
        keyExtractor={messageKey}
        getItemType={({ role }) => role}
        renderItem={({ item }) => (
          <View style={styles.message}>
            {item.role === 'user' ? (
              <QuestionBubble text={item.text} />
            ) : (
              <Answer
                answer={item}
                onAsk={onAsk}
                onRetry={onRetry}
                onAskOnTheirs={onAskOnTheirs}
                onUnfold={release}
              />
            )}
          </View>
        )}
        ListHeaderComponent={
          onEarlier && <Button variant="quiet" label={t('chat.earlier')} onPress={onEarlier} />
        }
        maintainVisibleContentPosition={{ startRenderingFromBottom: fromEnd }}
        onScroll={onScroll}
        onContentSizeChange={keepUp}
        onStartReached={away ? onEarlier : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        contentContainerStyle={styles.content}
      />
      {away && (
        <IconButton
          icon="arrow-down"
          variant="outline"
          label={t('chat.latest')}
          onPress={follow}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: space.sm },
  message: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  latest: { position: 'absolute', bottom: space.md, alignSelf: 'center', backgroundColor: colors.raised },
});
