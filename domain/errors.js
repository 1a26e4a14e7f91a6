/** Every error code of the API, with its HTTP status. The sentences are in i18n/messages/errors.json. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_barcode: 400,
  invalid_email: 400,
  invalid_phone: 400,
  unsupported_text: 400,
  not_an_image: 400,
  upload_missing: 400,
  wrong_code: 400,
  code_expired: 400,
  sign_in_failed: 400,
  invalid_return_address: 400,
  unknown_category: 400,
  name_not_allowed: 400,
  unauthorized: 401,
  forbidden: 403,
  method_disabled: 403,
  not_offered: 403,
  own_content: 403,
  suspended: 403,
  account_too_new: 403,
  own_case: 403,
  not_found: 404,
  upload_stalled: 408,
  duplicate_open_request: 409,
  already_verified: 409,
  too_many_open_requests: 409,
  invalid_transition: 409,
  stale_version: 409,
  barcode_taken: 409,
  product_withdrawn: 409,
  needs_confirmation: 409,
  review_changed: 409,
  already_reviewed: 409,
  already_reported: 409,
  ticket_closed: 409,
  ticket_full: 409,
  too_many_favorites: 409,
  too_many_warnings: 409,
  idempotency_key_reused: 409,
  body_too_large: 413,
  photo_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  too_many_attempts: 429,
  internal: 500,
  delivery_failed: 502,
  busy: 503,
};

/** The app's own code for a call that got no answer from our API: no network, a timeout, a captive portal. */
export const UNREACHABLE = 'unreachable';

/** The app's own code for a queued photo whose file has gone from the device. */
export const PHOTO_LOST = 'photo_lost';

/** Whether the same call may succeed later. */
export function isTransient(error) {
  return error.code === UNREACHABLE || error.status === 408 || error.status === 429 || error.status >= 500;
}
