import { QUESTIONS, countAnswers } from '../../domain/skinProfile';
import { t } from '../../i18n';

export const optionLabel = (name, option) => t(`skin.${name}.options.${option}`);

/** An answer's options that this app can name: a newer server may know more. */
export function chosenOptions(name, answer) {
  const { options } = QUESTIONS.find((question) => question.name === name);
  return options.filter((option) => [answer].flat().includes(option));
}

export function describeAnswer(name, answer) {
  if (answer === null) return t('skin.unanswered');
  return (
    chosenOptions(name, answer)
      .map((option) => optionLabel(name, option))
      .join(', ') || t('skin.none')
  );
}

export const describeSkinType = ({ skinType }) =>
  t(`skin.headlines.${chosenOptions('skinType', skinType)[0] ?? 'unknown'}`);

export const describeProgress = (profile) =>
  t('skin.progress', { answered: countAnswers(profile), count: QUESTIONS.length });
