import { Refusal } from '../errors.js';

const FRAMEWORK_CODES = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'body_too_large',
  FST_REQ_FILE_TOO_LARGE: 'photo_too_large',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'unsupported_media_type',
  FST_INVALID_MULTIPART_CONTENT_TYPE: 'unsupported_media_type',
};
const MESSAGE_LIMIT = 300;
const BUSY_RETRY_SECONDS = 2;

/** Fastify's validator for zod schemas. The first problem becomes the reply. */
export function validatorCompiler({ schema, httpPart }) {
  return (input) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };
    const [{ params, path, message }] = result.error.issues;
    if (params?.code) return { error: new Refusal(params.code) };
    const problem = `${path.join('.') || httpPart}: ${message}`;
    return { error: new Refusal('invalid_input', { message: problem.slice(0, MESSAGE_LIMIT) }) };
  };
}

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (Object.hasOwn(FRAMEWORK_CODES, error.code)) return new Refusal(FRAMEWORK_CODES[error.code]);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('invalid_input', { message: error.message.slice(0, MESSAGE_LIMIT) });
  }
  return new Refusal('internal');
}

/** Answers any failure as `{ error: { code, message } }`. An unexpected one is logged and not described. */
export function sendError(error, request, reply) {
  const { code, message, statusCode, details } = toRefusal(error);
  if (code === 'internal' && !(error instanceof Refusal)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  if (code === 'busy') reply.header('retry-after', BUSY_RETRY_SECONDS);
  // Sent as text, so that a schema documenting this status cannot drop or reject part of it.
  reply
    .code(statusCode)
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ error: { code, message }, ...details }));
}
