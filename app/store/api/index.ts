// What screens call to change something. They read through `@/hooks`, which works offline too.
import { accountApi } from './account';
import { alertsApi } from './alerts';
import { matchesApi } from './matches';
import { profilesApi } from './profiles';
import { threadsApi } from './threads';

export const {
  useRequestCodeMutation,
  useSignInMutation,
  useUpdateUserMutation,
  useDeleteAccountMutation,
  useRequestAlertEmailMutation,
  useConfirmAlertEmailMutation,
} = accountApi;

export const {
  usePlacesQuery,
  useBirthClockQuery,
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useDeleteProfileMutation,
} = profilesApi;

export const { useDeleteThreadMutation, useClearHistoryMutation } = threadsApi;

export const { useCreateMatchMutation, useDeleteMatchMutation } = matchesApi;

export const {
  useCreateAlertMutation,
  useUpdateAlertMutation,
  useDeleteAlertMutation,
  useAlertTopicQuery,
  useMarkHitMutation,
  useCollectPushesMutation,
} = alertsApi;
