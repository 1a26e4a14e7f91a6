import { useAnnouncement } from '../../hooks/useScreen';
import { t } from '../../i18n';
import ChoiceList from '../ChoiceList';
import PageTitle from '../PageTitle';
import { optionLabel } from './answerText';
import OptionGrid from './OptionGrid';

const HAS_OPTION_HINTS = ['skinType', 'sensitivity'];

const ICONS = {
  dry: 'leaf-outline',
  oily: 'water-outline',
  combination: 'contrast-outline',
  normal: 'happy-outline',
  unknown: 'help-circle-outline',
  acne: 'bandage-outline',
  dryness: 'leaf-outline',
  redness: 'flame-outline',
  'dark-spots': 'aperture-outline',
  'fine-lines': 'reorder-three-outline',
  pores: 'keypad-outline',
  dullness: 'cloud-outline',
  'sun-care': 'sunny-outline',
  cleanser: 'water-outline',
  toner: 'flask-outline',
  serum: 'eyedrop-outline',
  moisturizer: 'rainy-outline',
  sunscreen: 'sunny-outline',
  exfoliant: 'sparkles-outline',
};

export default function Question({ question: { name, options, isMultiple }, value, onChange }) {
  const title = t(`skin.${name}.question`);
  useAnnouncement(title);
  const Choices = isMultiple ? OptionGrid : ChoiceList;
  const choices = options.map((option) => ({
    value: option,
    label: optionLabel(name, option),
    hint: HAS_OPTION_HINTS.includes(name) ? t(`skin.${name}.optionHints.${option}`) : undefined,
    icon: ICONS[option],
  }));

  return (
    <>
      <PageTitle title={title} subtitle={t(`skin.${name}.hint`)} />
      <Choices label={title} options={choices} value={value} onChange={onChange} />
    </>
  );
}
