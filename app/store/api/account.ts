import {
  codeSentSchema,
  profileListSchema,
  sessionSchema,
  userSchema,
  type CodeRequest,
  type CodeSent,
  type Profile,
  type Session,
  type SignIn,
  type User,
  type UserPatch,
} from '@astro/contract';
import { request } from '@/services/http';
import { signedOut } from '../actions';
import { api, remove } from './base';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<CodeSent, CodeRequest>({
      query: (body) => ({ path: '/auth/code', method: 'POST', body }),
      responseSchema: codeSentSchema,
    }),
    // The profiles come with it, so that the app knows at once whether to open Today or onboarding.
    signIn: build.mutation<Session & { profiles: Profile[] | null }, SignIn>({
      async queryFn(body, _context, _options, send) {
        const { data, error } = await send({ path: '/auth/session', method: 'POST', body });
        if (error) return { error };
        const session = sessionSchema.parse(data);
        const listed = await request({ path: '/profiles' }, session.token);
        const profiles = listed.error ? null : profileListSchema.parse(listed.data).profiles;
        return { data: { ...session, profiles } };
      },
    }),
    user: build.query<User, void>({ query: () => ({ path: '/me' }), responseSchema: userSchema }),
    updateUser: build.mutation<User, UserPatch>({
      query: (body) => ({ path: '/me', method: 'PATCH', body }),
      responseSchema: userSchema,
      invalidatesTags: (user, _error, { language }) => (user && language ? ['Matches', 'Inbox'] : []),
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => remove('/me'),
      onQueryStarted: (_arg, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => void dispatch(signedOut()),
          () => undefined,
        ),
    }),
    requestAlertEmail: build.mutation<CodeSent, { email: string }>({
      query: (body) => ({ path: '/me/alert-email', method: 'POST', body }),
      responseSchema: codeSentSchema,
    }),
    confirmAlertEmail: build.mutation<User, { email: string; code: string }>({
      query: (body) => ({ path: '/me/alert-email', method: 'PUT', body }),
      responseSchema: userSchema,
    }),
  }),
});
