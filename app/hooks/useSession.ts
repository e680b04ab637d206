import type { Language, LocalDate, User } from '@astro/contract';
import { failureOf, type Failure } from '@/services/failure';
import { request } from '@/services/http';
import { selectStatus, type SessionStatus } from '@/store/account';
import { signedOut } from '@/store/actions';
import { useUpdateUserMutation } from '@/store/api';
import { remove } from '@/store/api/base';
import { languageChosen } from '@/store/device';
import { useAppDispatch, useAppSelector } from './useStore';

export const useSessionStatus = (): SessionStatus => useAppSelector(selectStatus);
export const useUser = (): User | null => useAppSelector((state) => state.account.user);
export const useOnline = (): boolean => useAppSelector((state) => state.device.online);
export const useToday = (): LocalDate => useAppSelector((state) => state.device.today);

/** Clears the phone at once, offline too, and tells the backend if it can. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.account.token);
  return () => {
    void request(remove('/auth/session'), token);
    dispatch(signedOut());
  };
}

/** Changes the screens at once. If the account cannot be saved they change back, and the failure is returned. */
export function useSetLanguage(): (language: Language) => Promise<Failure | undefined> {
  const dispatch = useAppDispatch();
  const user = useUser();
  const [updateUser] = useUpdateUserMutation();
  return async (language) => {
    dispatch(languageChosen(language));
    if (!user) return;
    const { error } = await updateUser({ language });
    if (!error) return;
    dispatch(languageChosen(user.language));
    return failureOf(error);
  };
}
