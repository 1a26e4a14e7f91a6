import { z } from 'zod';

/** A query parameter for which `name=` means the same as leaving it out. */
export const unlessBlank = (schema) => z.preprocess((value) => (value === '' ? undefined : value), schema);

/** Many clients name JSON as the content type of every call, also of a PUT or DELETE that has no body. */
export function allowEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
}
