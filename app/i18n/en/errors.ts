import type { ErrorCode, FieldError } from '@astro/contract';

// One sentence for each error of the API, and `offline` for a server that cannot be reached.
export const errors = {
  offline: 'No connection. Try again.',
  invalid_request: 'Something in that was not accepted. Check it and try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  unauthorized: 'Please sign in again.',
  not_found: 'This is no longer there.',
  self_profile_exists: 'You already have a profile of your own.',
  self_profile_required: 'Your own profile has to stay on the account.',
  profile_limit: 'An account holds up to 20 profiles. Delete one to add another.',
  match_limit: 'You have reached the limit of saved matches. Delete one to make another.',
  alert_limit: 'You have reached the limit of alerts. Delete one to add another.',
  chart_pending: 'The chart is still being worked out. Try again in a moment.',
  answer_in_progress: 'An answer is still on its way. Wait for it to finish.',
  body_too_large: 'That is too long to send.',
  unsupported_media_type: 'The server could not read that. Update the app and try again.',
  birth_time_ambiguous: 'The clocks changed at that hour. Choose which time is meant.',
  daily_limit: 'Daily limit reached, try tomorrow',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  internal: 'Something went wrong on our side. Try again.',
  mail_unavailable: 'The email could not be sent. Try again in a moment.',
  unavailable: 'The service is busy. Try again in a moment.',
} satisfies Record<ErrorCode | 'offline', string>;

// Shown under the field that is wrong.
export const fieldErrors = {
  required: 'This is required.',
  invalid: 'This does not look right.',
  too_long: 'This is too long.',
  invalid_email: 'Enter an email address, like name@example.com.',
  six_digits: 'Enter the six digits of the code.',
  invalid_date: 'Enter a real date, with a four-digit year.',
  invalid_time: 'Enter a time between 00:00 and 23:59.',
  too_early: 'Enter a date in 1900 or later.',
  in_future: 'This date is in the future.',
  in_past: 'This date has passed.',
  unknown_place: 'Choose a place from the list.',
  not_distinct: 'Choose each person only once.',
  too_many: 'That is too many.',
} satisfies Record<FieldError, string>;
