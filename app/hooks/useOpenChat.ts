import type { DailyOutlook } from '@astro/contract';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { newId } from '@/services/device';
import { ask } from '@/store/chat/ask';
import { openConversation } from '@/store/chat/open';
import { useAppDispatch } from './useStore';

interface OpenChat {
  openThread: (thread: { id: string; profileId: string }) => void;
  /** Opens one of the outlook's four questions, already answered. It works offline. */
  openMindQuestion: (outlook: DailyOutlook, index: number) => void;
  /** Opens a new chat on that profile's chart and, given a question, sends it. */
  askAbout: (profileId: string, question?: string, allowSaving?: boolean) => void;
}

export function useOpenChat(): OpenChat {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    function open(id: string, profileId: string, fresh = false): void {
      dispatch(openConversation(id, { profileId, fresh }));
      router.push({ pathname: '/chat/[id]', params: { id, profileId } });
    }
    return {
      openThread: ({ id, profileId }) => open(id, profileId),
      openMindQuestion({ mindAnswers, profileId }, index) {
        const id = mindAnswers[index]?.threadId;
        if (id) open(id, profileId);
      },
      askAbout(profileId, question, allowSaving) {
        const id = newId();
        open(id, profileId, true);
        if (question) void dispatch(ask(id, question, allowSaving));
      },
    };
  }, [dispatch]);
}
