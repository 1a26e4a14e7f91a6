import { useSkinTypes } from '../../hooks/useSkinProfile';
import { t } from '../../i18n';
import PillBar from '../PillBar';
import Section from '../Section';
import Text from '../Text';

/** The skin type to show on one review. Nothing is chosen for the author, whatever their profile says. */
export default function SkinTypeInput({ value, onChange }) {
  const { skinTypes } = useSkinTypes();
  const options = [
    { value: null, label: t('reviews.editor.skinNone') },
    ...skinTypes.map((skinType) => ({ value: skinType, label: t(`reviews.skin.${skinType}`) })),
  ];
  return (
    <Section card icon="water-outline" title={t('reviews.editor.skinTitle')}>
      <Text variant="caption">{t('reviews.editor.skinHint')}</Text>
      <PillBar
        wrap
        label={t('reviews.editor.skinTitle')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
