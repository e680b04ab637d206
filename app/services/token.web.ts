// A browser has no keychain. The content security policy keeps other scripts away from this storage.
const KEY = 'session-token';

export const loadToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const keepToken = async (token: string | null): Promise<void> =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
