import { t } from '../../i18n';
import StatusCapsule from '../StatusCapsule';
import { OUTCOME_LOOKS } from './outcomeLooks';

export default function OutcomeCapsule({ outcome }) {
  return <StatusCapsule {...OUTCOME_LOOKS[outcome]} label={t(`scan.outcomes.${outcome}`)} />;
}
