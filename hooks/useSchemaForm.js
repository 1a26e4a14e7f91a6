import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeError, t } from '../i18n';

function describeIssue({ code, origin, input, minimum, maximum, params }) {
  const isList = origin === 'array';
  if (!input) return t(code === 'invalid_value' ? 'errors.field.choose' : 'errors.field.required');
  if (params?.code) return describeError(params);
  if (origin === 'number') return t('errors.field.choose');
  if (code === 'too_small')
    return t(isList ? 'errors.field.tooFew' : 'errors.field.tooShort', { count: minimum });
  if (code === 'too_big')
    return t(isList ? 'errors.field.tooMany' : 'errors.field.tooLong', { count: maximum });
  return t('errors.field.invalid');
}

/** A form checked by the same schema as the server's, with each problem put as a sentence. */
export function useSchemaForm(schema, options) {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), ...options });
}
