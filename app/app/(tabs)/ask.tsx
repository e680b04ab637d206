import type { ReactElement } from 'react';
import { ThreadList } from '@/components/chat/ThreadList';
import { Screen, TabHeader } from '@/components/ui';
import { useActiveProfile } from '@/hooks';

export default function AskScreen(): ReactElement {
  const profile = useActiveProfile();
  return (
    <Screen header={<TabHeader />} scroll={false}>
      {profile && <ThreadList key={profile.id} profile={profile} />}
    </Screen>
  );
}
