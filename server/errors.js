import { createRequire } from 'node:module';
import { ERROR_STATUSES } from '../domain/errors.js';

const SENTENCES = createRequire(import.meta.url)('../i18n/messages/errors.json');

/** An expected "no", with one of the API's error codes. `details` are sent beside `error` in the reply. */
export class Refusal extends Error {
  constructor(code, { message = SENTENCES[code], details } = {}) {
    super(message);
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
    this.details = details;
  }
}

/** Passes a record on, or refuses with 404 when there is none. */
export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}

/** A mistake or condition that the operator can fix. The command line prints only its message. */
export class OperatorError extends Error {}
