import type { Match } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Waiting } from '@/components/ui';
import { useThreads } from '@/hooks';
import { newId } from '@/services/device';
import { space } from '@/theme';
import { Conversation } from './Conversation';
import { NotSavedBadge } from './NotSavedBadge';

interface MatchConversationProps {
  match: Match;
  /** Should close the sheet: another chat is about to open. */
  onLeave?: () => void;
}

/** The chat about a match, for a sheet. It continues the match's latest thread, or starts one. */
export function MatchConversation({ match, onLeave }: MatchConversationProps): ReactElement {
  const { items, loading } = useThreads({ matchId: match.id });
  const [thread, setThread] = useState<{ id: string; fresh: boolean }>();
  if (!thread && !loading) setThread({ id: items[0]?.id ?? newId(), fresh: !items[0] });
  if (!thread) return <Waiting />;
  return (
    <>
      <NotSavedBadge threadId={thread.id} style={styles.badge} />
      <Conversation
        threadId={thread.id}
        fresh={thread.fresh}
        profileId={match.baseProfileId}
        matchId={match.id}
        onLeave={onLeave}
      />
    </>
  );
}

const styles = StyleSheet.create({ badge: { marginLeft: space.gutter } });
