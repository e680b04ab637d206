import type { ReactElement } from 'react';
import { ThreadList } from '@/components/chat/ThreadList';
import { Screen, HomeHeader } from '@/components/ui';
import { useActiveProfile } from '@/hooks';

export default function AskScreen(): ReactElement {
  const profile = useActiveProfile();
  return (
    <Screen header={<HomeHeader />} scroll={false}>
      {profile && <ThreadList key={profile.id} profile={profile} />}
    </Screen>
  );
}
