import type { DailyOutlook } from '@astro/contract';
import { useRouter } from 'expo-router';
import { ask } from '@/store/chat/ask';
import { openConversation, startConversation } from '@/store/chat/open';
import { useAppDispatch } from './useStore';

interface OpenChat {
  openThread: (thread: { id: string; profileId: string }) => void;
  /** Opens one of the outlook's four questions, already answered. It works offline. */
  openMindQuestion: (outlook: DailyOutlook, index: number) => void;
  /** Opens a new chat on that profile's chart and, given a question, sends it. */
  askAbout: (profileId: string, question?: string) => void;
}

export function useOpenChat(): OpenChat {
  const dispatch = useAppDispatch();
  const router = useRouter();

  const openThread: OpenChat['openThread'] = ({ id, profileId }) => {
    dispatch(openConversation(id, { profileId }));
    router.push({ pathname: '/chat/[id]', params: { id, profileId } });
  };
  return {
    openThread,
    openMindQuestion({ mindAnswers, profileId }, index) {
      const id = mindAnswers[index]?.threadId;
      if (id) openThread({ id, profileId });
    },
    askAbout(profileId, question) {
      const id = dispatch(startConversation(profileId));
      if (question) void dispatch(ask(id, question));
      openThread({ id, profileId });
    },
  };
}
