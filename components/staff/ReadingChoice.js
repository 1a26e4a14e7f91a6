import { t } from '../../i18n';
import ChoiceList from '../ChoiceList';
import Text from '../Text';

/** Asks which of its two `keys` an eight-digit code is. Other props go to the ChoiceList. */
export default function ReadingChoice({ digits, keys: [ean8, upcE], ...choice }) {
  const question = t('staff.reading.question', { digits });
  const options = [
    { value: ean8, label: t('staff.reading.ean8'), hint: t('staff.reading.ean8Hint') },
    { value: upcE, label: t('staff.reading.upcE'), hint: t('staff.reading.upcEHint') },
  ];
  return (
    <>
      <Text variant="supporting">{question}</Text>
      <ChoiceList label={question} options={options} {...choice} />
    </>
  );
}
