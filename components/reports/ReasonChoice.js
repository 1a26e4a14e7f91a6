import { REPORT_REASONS } from '../../domain/report';
import { t } from '../../i18n';
import ChoiceList from '../ChoiceList';

export default function ReasonChoice(props) {
  const options = REPORT_REASONS.map((value) => ({ value, label: t(`reports.reason.${value}`) }));
  return <ChoiceList label={t('reports.reasonLabel')} options={options} {...props} />;
}
