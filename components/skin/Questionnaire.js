import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DOUBLE_TAP_MS } from '../../domain/limits';
import { QUESTIONS, answersSchema, firstUnanswered } from '../../domain/skinProfile';
import { useAction } from '../../hooks/useApi';
import { useDraftForm } from '../../hooks/useForms';
import { useHasLasted } from '../../hooks/useTimers';
import { describeError, t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import DraftNotice from '../DraftNotice';
import Notice from '../Notice';
import OfflineChip from '../OfflineChip';
import Screen from '../Screen';
import { chosenOptions } from './answerText';
import Question from './Question';
import StepMeter from './StepMeter';

const leave = () => goBack('/skin');

function Page({ profile, position, isChange, onMove }) {
  const question = QUESTIONS[position];
  const { name, isMultiple } = question;
  const saved = chosenOptions(name, profile[name]);
  const start = { [name]: isMultiple ? saved : (saved[0] ?? null) };
  const form = useDraftForm(answersSchema, { name: `skin/${name}`, start });
  const { value: answer, onChange } = useController({ control: form.control, name }).field;
  const hasSettled = useHasLasted(true, DOUBLE_TAP_MS);
  const isLast = position === QUESTIONS.length - 1;

  const saving = useAction(async () => {
    onMove(position);
    await form.queue('skin.answer', { [name]: answer });
    if (isChange || isLast) leave();
    else onMove(position + 1);
  });

  function choose(value) {
    onMove(position);
    onChange(value);
  }

  function actionTitle() {
    if (isChange) return t('common.save');
    if (answer?.length === 0) return t('skin.noneOfThese');
    return t(isLast ? 'skin.finish' : 'common.next');
  }

  const isReady = answer !== null && (hasSettled || form.draft.changed.length > 0);
  return (
    <Screen
      title={isChange ? t('skin.title') : t('skin.step', { position: position + 1, count: QUESTIONS.length })}
      onBack={isChange || position === 0 ? leave : () => onMove(position - 1)}
      footer={
        <>
          {saving.error && <Notice tone="failed" message={describeError(saving.error)} />}
          <Button
            title={actionTitle()}
            disabled={!isReady}
            busy={saving.isPending || saving.isSuccess}
            onPress={() => saving.mutate()}
          />
        </>
      }
    >
      {isChange ? <DraftNotice form={form} /> : <StepMeter filled={position + 1} count={QUESTIONS.length} />}
      <OfflineChip />
      <Question question={question} value={answer} onChange={choose} />
    </Screen>
  );
}

/** One question a page, from the first that has no answer. `only` names a single question to change instead. */
export default function Questionnaire({ profile, only }) {
  const onlyPosition = QUESTIONS.findIndex(({ name }) => name === only);
  const isChange = onlyPosition >= 0;
  // Until the user acts, the page follows the profile, whose copy on the device may be behind the server's.
  const [heldPosition, setPosition] = useState(isChange ? onlyPosition : null);
  const position = heldPosition ?? Math.max(firstUnanswered(profile), 0);
  return (
    <Page key={position} profile={profile} position={position} isChange={isChange} onMove={setPosition} />
  );
}
