/** Each error code with its HTTP status. The app words an error from its code, never from its message. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  not_found: 404,
  self_profile_exists: 409,
  self_profile_required: 409,
  profile_limit: 409,
  match_limit: 409,
  alert_limit: 409,
  chart_pending: 409,
  answer_in_progress: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  birth_time_ambiguous: 422,
  daily_limit: 429,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** What can be wrong with one field. Schemas use these as their messages, so form and server agree. */
export const FIELD_ERRORS = [
  'required',
  'invalid',
  'too_long',
  'invalid_email',
  'six_digits',
  'invalid_date',
  'invalid_time',
  'too_early',
  'in_future',
  'in_past',
  'unknown_place',
  'not_distinct',
  'too_many',
] as const;
export type FieldError = (typeof FIELD_ERRORS)[number];

/** Why a streamed answer ended without `done`. */
export const ANSWER_ERRORS = ['timeout', 'model_failed', 'empty_answer', 'cancelled', 'internal'] as const;
export type AnswerError = (typeof ANSWER_ERRORS)[number];

export interface ErrorBody {
  error: {
    code: ErrorCode;
    /** English, for whoever reads the response. */
    message: string;
    fields?: Record<string, FieldError>;
    /** With `birth_time_ambiguous`: the two offsets in seconds east of UTC, the earlier instant first. */
    offsets?: number[];
  };
}
