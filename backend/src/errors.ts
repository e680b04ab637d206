import type { ErrorBody, ErrorCode, FieldError } from '@astro/contract';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is not valid.',
  invalid_code: 'The code is wrong, used or expired.',
  unauthorized: 'Sign in first.',
  not_found: 'There is no such record.',
  self_profile_exists: 'The account already has its own profile.',
  self_profile_required: 'The account keeps its own profile until the account is deleted.',
  profile_limit: 'The account has as many profiles as it may.',
  match_limit: 'The account has as many matches as it may.',
  alert_limit: 'The account has as many alerts as it may.',
  chart_pending: 'The chart is not ready yet. Try again shortly.',
  answer_in_progress: 'This question is still being answered.',
  body_too_large: 'The body is larger than 128 KB.',
  unsupported_media_type: 'Send the body as application/json.',
  birth_time_ambiguous: 'That clock time occurred twice or never there. Choose one of the offsets.',
  daily_limit: 'Daily limit reached, try tomorrow',
  rate_limited: 'Too many requests. Wait a little and try again.',
  internal: 'Something went wrong on our side.',
  mail_unavailable: 'The mail could not be sent. Try again shortly.',
  unavailable: 'The service is unavailable. Try again shortly.',
};

type Details = Partial<Omit<ErrorBody['error'], 'code'>> & { retryAfterSeconds?: number };

/** A refusal that the client is meant to see. Whatever else is thrown reaches it as `internal`. */
export class ApiError extends Error {
  readonly body: ErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ErrorCode,
    { message = MESSAGES[code], retryAfterSeconds, ...rest }: Details = {},
  ) {
    super(message);
    this.body = { error: { code, message, ...rest } };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function invalidFields(fields: Record<string, FieldError>): ApiError {
  const causes = Object.entries(fields).map(([field, fault]) => `${field}: ${fault.replace('_', ' ')}`);
  return new ApiError('invalid_request', { message: `Check ${causes.join('; ')}.`, fields });
}

export function refuseFaults(fields: Record<string, FieldError>): void {
  if (Object.keys(fields).length > 0) throw invalidFields(fields);
}

/** The row of a look-up by id and owner, so that another account's record is as absent as a missing one. */
export function found<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError('not_found');
  return row;
}

/** Why the program cannot start, in words for the operator. It is printed without a stack. */
export class StartError extends Error {}
