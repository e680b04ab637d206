import {
  messageListSchema,
  threadListSchema,
  threadSchema,
  type Message,
  type PreparedThread,
  type Thread,
} from '@astro/contract';
import { api, remove, removeRecord, type PageArg } from './base';

/** Every thread, or those of one profile or match. */
export type ThreadScope = { profileId?: string; matchId?: string };

export const threadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    threads: build.query<{ threads: Thread[]; next: string | null }, ThreadScope & PageArg>({
      query: (query) => ({ path: '/threads', query }),
      responseSchema: threadListSchema,
      providesTags: ['Threads'],
    }),
    messages: build.query<{ messages: Message[]; next: string | null }, { threadId: string } & PageArg>({
      query: ({ threadId, cursor }) => ({ path: `/threads/${threadId}/messages`, query: { cursor } }),
      responseSchema: messageListSchema,
      providesTags: (_page, _error, { threadId }) => [{ type: 'Messages', id: threadId }],
    }),
    // Null when saving has been turned off on another device.
    savePrepared: build.mutation<Thread | null, PreparedThread & { threadId: string }>({
      query: ({ threadId, ...body }) => ({ path: `/threads/${threadId}`, method: 'PUT', body }),
      responseSchema: threadSchema.nullable(),
    }),
    deleteThread: build.mutation<null, string>({
      queryFn: (id, _context, _options, send) => removeRecord(`/threads/${id}`, send),
    }),
    clearHistory: build.mutation<null, void>({ query: () => remove('/threads') }),
  }),
});
