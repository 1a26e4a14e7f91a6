import { useState } from 'react';
import { QUESTIONS, firstUnanswered } from '../../domain/skinProfile';
import { queueWrite } from '../../hooks/useOutbox';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import OfflineChip from '../OfflineChip';
import Screen from '../Screen';
import { chosenOptions } from './answerText';
import Question from './Question';
import StepMeter from './StepMeter';

const leave = () => goBack('/skin');

/** One question a page, from the first that has no answer. `only` names a single question to change instead. */
export default function Questionnaire({ profile, only }) {
  const onlyPosition = QUESTIONS.findIndex(({ name }) => name === only);
  const isChange = onlyPosition >= 0;
  // Until the user acts, the page follows the profile, whose copy on the device may be behind the server's.
  const [heldPosition, setPosition] = useState(isChange ? onlyPosition : null);
  const position = heldPosition ?? Math.max(firstUnanswered(profile), 0);
  const [choices, setChoices] = useState({});
  const [isSaving, setIsSaving] = useState(false);

  const question = QUESTIONS[position];
  const saved = chosenOptions(question.name, profile[question.name]);
  const answer = choices[question.name] ?? (question.isMultiple ? saved : saved[0]);
  const isLast = position === QUESTIONS.length - 1;

  function choose(value) {
    setPosition(position);
    setChoices({ ...choices, [question.name]: value });
  }

  async function saveAndGoOn() {
    setPosition(position);
    setIsSaving(true);
    try {
      await queueWrite('skin.answer', { [question.name]: answer });
      if (isChange || isLast) leave();
      else setPosition(position + 1);
    } catch (error) {
      showToast(describeError(error));
    } finally {
      setIsSaving(false);
    }
  }

  function actionTitle() {
    if (isChange) return t('common.save');
    if (answer?.length === 0) return t('skin.noneOfThese');
    return t(isLast ? 'skin.finish' : 'common.next');
  }

  return (
    <Screen
      // A new page starts scrolled to its top.
      key={position}
      title={isChange ? t('skin.title') : t('skin.step', { position: position + 1, count: QUESTIONS.length })}
      onBack={isChange || position === 0 ? leave : () => setPosition(position - 1)}
      footer={
        <Button title={actionTitle()} disabled={answer === undefined} busy={isSaving} onPress={saveAndGoOn} />
      }
    >
      {!isChange && <StepMeter filled={position + 1} count={QUESTIONS.length} />}
      <OfflineChip />
      <Question question={question} value={answer} onChange={choose} />
    </Screen>
  );
}
