import { idSchema } from '@astro/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { Conversation } from '@/components/chat/Conversation';
import { Screen } from '@/components/ui';
import { useProfile } from '@/hooks';

export default function ChatScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; profileId?: string }>();
  const threadId = idSchema.safeParse(params.id).data;
  const profile = useProfile(params.profileId);
  if (!threadId || (params.profileId && !profile)) return <Redirect href="/ask" />;
  return (
    <Screen key={threadId} header={<ChatHeader threadId={threadId} />} scroll={false}>
      <Conversation threadId={threadId} profileId={profile?.id} />
    </Screen>
  );
}
