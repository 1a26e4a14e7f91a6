import { useFormState } from 'react-hook-form';
import { t } from '../../i18n';
import FieldError from '../FieldError';

/** Beside a long form's button: the fields that stopped it, which may be out of view. */
export default function FormProblems({ control }) {
  const { errors } = useFormState({ control });
  const fields = Object.keys(errors).map((name) => t(`staff.fields.${name}`));
  return <FieldError message={fields.length > 0 && t('staff.problems', { fields: fields.join(', ') })} />;
}
