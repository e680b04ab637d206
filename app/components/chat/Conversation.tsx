import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { ErrorState, Waiting } from '@/components/ui';
import { useOpenChat } from '@/hooks';
import { useConversation } from '@/hooks/useConversation';
import { useI18n } from '@/i18n';
import type { AppStore } from '@/store';
import { ask, retry } from '@/store/chat/ask';
import type { Opening } from '@/store/chat/open';
import { selectQuestionOf } from '@/store/chat/selectors';
import { Announcer } from './Announcer';
import type { AnswerActions } from './Answer';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { Notices } from './Notices';
import { Starters } from './Starters';

interface ConversationProps extends Opening {
  threadId: string;
  /** Called before another chat is opened over this one. */
  onLeave?: () => void;
}

function useAnswerActions({ threadId, onLeave }: ConversationProps, allowSaving: boolean): AnswerActions {
  const store = useStore() as AppStore;
  const { askAbout } = useOpenChat();
  return useMemo(
    () => ({
      onAsk: (question) => void store.dispatch(ask(threadId, question, allowSaving)),
      onRetry: (answer) => void store.dispatch(retry(answer, allowSaving)),
      onAskOnTheirs(answer, profileId) {
        onLeave?.();
        askAbout(profileId, selectQuestionOf(store.getState(), answer)?.text, allowSaving);
      },
    }),
    [store, threadId, allowSaving, askAbout, onLeave],
  );
}

/** One thread with its composer, filling its parent. Give it `key={threadId}` where the thread can change. */
export function Conversation(props: ConversationProps): ReactElement {
  const { threadId } = props;
  const { t } = useI18n();
  const { conversation, messages, answering, notSaved, loading, failure, refresh, loadEarlier } =
    useConversation(threadId, props);
  const actions = useAnswerActions(props, !notSaved);

  return (
    <View style={styles.fill}>
      {messages.length > 0 ? (
        <MessageList messages={messages} answering={answering} onEarlier={loadEarlier} {...actions} />
      ) : failure ? (
        <ErrorState text={t(`errors.${failure.code}`)} onRetry={refresh} />
      ) : conversation && !loading ? (
        <Starters
          profileId={conversation.profileId}
          aboutMatch={Boolean(conversation.matchId)}
          onAsk={actions.onAsk}
        />
      ) : (
        <Waiting />
      )}
      <Notices refusal={conversation?.refusal ?? null} />
      <Composer threadId={threadId} waiting={answering || loading} onAsk={actions.onAsk} />
      <Announcer last={messages.at(-1)} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
