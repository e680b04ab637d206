import {
  alertErrors,
  alertInputSchema,
  fieldErrors,
  type AlertInput,
  type AlertRule,
  type Channel,
  type FieldError,
  type Goal,
  type LocalDate,
} from '@astro/contract';

/** The alert editor's fields, as they are typed. */
export interface AlertDraft {
  profileId: string;
  goal: Goal;
  customText: string;
  push: boolean;
  email: boolean;
  hasEnd: boolean;
  endsOn: string;
}

export const hasEnded = ({ endsOn }: AlertRule, today: LocalDate): boolean =>
  endsOn !== null && endsOn < today;

export function draftOf(rule: AlertRule | undefined, profileId: string): AlertDraft {
  return {
    profileId: rule?.profileId ?? profileId,
    goal: rule?.goal ?? 'risk',
    customText: rule?.customText ?? '',
    push: rule?.channels.includes('push') ?? false,
    email: rule?.channels.includes('email') ?? false,
    hasEnd: Boolean(rule?.endsOn),
    endsOn: rule?.endsOn ?? '',
  };
}

/** What to send, or what is wrong, by the backend's own rules. */
export function checkDraft(
  draft: AlertDraft,
  active: boolean,
  today: LocalDate,
): { input?: AlertInput; errors: Record<string, FieldError> } {
  const chosen = (['push', 'email'] as const).filter((channel) => draft[channel]);
  const { data, error } = alertInputSchema.safeParse({
    profileId: draft.profileId,
    goal: draft.goal,
    customText: draft.goal === 'custom' ? draft.customText : null,
    channels: [...chosen, 'inbox'] satisfies Channel[],
    endsOn: draft.hasEnd ? draft.endsOn : null,
    active,
  });
  const errors = data ? alertErrors(data, today) : fieldErrors(error.issues);
  return { input: Object.keys(errors).length === 0 ? data : undefined, errors };
}
