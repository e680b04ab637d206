import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Failure } from '@/services/failure';
import { request, type Call } from '@/services/http';
import { requestUnanswered, signedOut } from '../actions';

let changes = 0;

/** Tells reads that are under way that the backend's data has changed since they set out. */
export function noteChange(): void {
  changes++;
}

interface CallOptions {
  /** A mutation that alters nothing which the app shows. */
  unseen?: boolean;
}

const baseQuery: BaseQueryFn<Call, unknown, Failure, CallOptions> = async (call, context, options) => {
  const currentToken = () => (context.getState() as { account: { token: string | null } }).account.token;
  const token = currentToken();
  const changesBefore = changes;
  const outcome = await request(call, token);

  // A reply to an earlier sign-in must not put its data back.
  if (token !== currentToken()) return { error: { code: 'unauthorized' } };
  // Nor may a list that was read before a deletion.
  if (context.type === 'query' && changes !== changesBefore) return baseQuery(call, context, options);
  if (context.type === 'mutation' && !options?.unseen) noteChange();

  if (outcome.error?.code === 'unauthorized' && token) context.dispatch(signedOut());
  if (outcome.error?.code === 'offline') context.dispatch(requestUnanswered());
  return outcome;
};

/** Makes the requests and tracks their progress. What they return is kept by the slices, which screens read. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Threads', 'Messages', 'Matches', 'Inbox'],
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  catchSchemaFailure: (): Failure => ({ code: 'internal' }),
  endpoints: () => ({}),
});

/** The first page without a cursor, and after it the `next` of the page before. */
export type PageArg = { cursor?: string };

export const remove = (path: string): Call => ({ path, method: 'DELETE' });

/** For a deletion: a record that is gone already is as good as deleted. */
export async function removeRecord(
  path: string,
  send: (call: Call) => ReturnType<typeof baseQuery>,
): Promise<{ data: null } | { error: Failure }> {
  const { error } = await send(remove(path));
  return error && error.code !== 'not_found' ? { error } : { data: null };
}
