import { QUESTIONS, countAnswers, isComplete } from '../../domain/skinProfile';
import { t } from '../../i18n';
import PageTitle from '../PageTitle';
import Row from '../Row';
import RowGroup from '../RowGroup';
import { describeAnswer, describeProgress, describeSkinType } from './answerText';
import StepMeter from './StepMeter';

const ICONS = {
  skinType: 'water-outline',
  concerns: 'locate-outline',
  sensitivity: 'pulse-outline',
  routineSteps: 'list-outline',
  ageBand: 'calendar-outline',
};

export default function SkinAnswers({ profile }) {
  const isDone = isComplete(profile);
  return (
    <>
      <PageTitle
        title={describeSkinType(profile)}
        subtitle={isDone ? t('skin.completeHint') : describeProgress(profile)}
      />
      {!isDone && <StepMeter filled={countAnswers(profile)} count={QUESTIONS.length} />}
      <RowGroup title={t('skin.answers')}>
        {QUESTIONS.map(({ name }) => (
          <Row
            key={name}
            icon={ICONS[name]}
            title={t(`skin.${name}.name`)}
            subtitle={describeAnswer(name, profile[name])}
            href={`/skin/questions?only=${name}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
