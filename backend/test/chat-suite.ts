import { afterAll, beforeEach } from 'vitest';
import { ask, startAsking } from './asking';
import { ok, type Account } from './harness';
import { startModelServer } from './model-server';
import { backendForFile } from './suite';

/** A backend that answers from a local model, and for each test a new account with Asha's profile. */
export async function chatForFile(env: Record<string, string> = {}) {
  const model = await startModelServer();
  afterAll(() => model.stop());
  const backend = await backendForFile({ now: '2027-01-06T09:00:00Z', env: { ...model.env, ...env } });
  const chat = {
    model,
    backend,
    account: undefined as unknown as Account,
    profileId: '',
    ask: (fields = {}) => ask(chat.account, { profileId: chat.profileId, ...fields }),
    start: (fields = {}) => startAsking(chat.account, { profileId: chat.profileId, ...fields }),
    messagesIn: async ({ threadId }: { threadId: string }) =>
      (await ok(chat.account.get(`/threads/${threadId}/messages`))).messages,
  };
  beforeEach(async () => {
    model.reset();
    chat.account = await backend.signIn();
    chat.profileId = (await chat.account.addProfile()).id;
  });
  return chat;
}
