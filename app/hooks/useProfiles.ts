import type { Profile } from '@astro/contract';
import { profileSwitched, selectActiveProfile, selectProfiles } from '@/store/account';
import { useAppDispatch, useAppSelector } from './useStore';

export const useProfiles = (): Profile[] => useAppSelector(selectProfiles);

export const useProfile = (profileId: string | null | undefined): Profile | undefined =>
  useProfiles().find(({ id }) => id === profileId);

/** The profile that Today and Ask are about: the one last switched to, or the user's own. */
export const useActiveProfile = (): Profile | undefined => useAppSelector(selectActiveProfile);

export function useSwitchProfile(): (profileId: string) => void {
  const dispatch = useAppDispatch();
  return (profileId) => void dispatch(profileSwitched(profileId));
}
