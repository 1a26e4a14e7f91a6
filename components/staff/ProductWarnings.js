import { usePendingWrites } from '../../hooks/useOutbox';
import { useSelection } from '../../hooks/useScreen';
import { useStaffWrite } from '../../hooks/useStaffProduct';
import { t } from '../../i18n';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Section from '../Section';
import Text from '../Text';
import ProductAlerts from './ProductAlerts';
import StaffWriteState from './StaffWriteState';

/** A product's standing warnings, to correct or lift, and the way to issue another. */
export default function ProductWarnings({ product }) {
  const { id, name, warnings } = product;
  const lifting = useSelection();
  const write = useStaffWrite('staff.changeWarning', { id, name, warningId: lifting.selected?.id });
  const unsent = usePendingWrites('staff.changeWarning').filter(({ payload }) => payload.id === id);
  const formPath = `/staff/products/${id}/warning`;

  const actionsFor = (warning) => [
    { title: t('staff.warning.correct'), href: `${formPath}?warningId=${warning.id}` },
    { title: t('staff.warning.lift'), onPress: () => lifting.open(warning) },
  ];

  return (
    <Section card icon="warning-outline" title={t('staff.warning.section')}>
      {unsent.map((entry) => (
        <StaffWriteState key={entry.id} entry={entry} />
      ))}
      {warnings.length === 0 && <Text variant="supporting">{t('staff.warning.none')}</Text>}
      <ProductAlerts product={{ warnings }} actionsFor={actionsFor} />
      <Button compact variant="secondary" icon="add" title={t('staff.warning.issueTitle')} href={formPath} />
      <ConfirmSheet
        visible={lifting.isOpen}
        destructive
        title={t('staff.warning.liftTitle')}
        message={t('staff.warning.liftHint')}
        confirmTitle={t('staff.warning.liftAction')}
        onConfirm={() => write.send({ action: 'lift' }, { message: t('staff.warning.done.lift') })}
        onClose={lifting.close}
      >
        <Text variant="note">{lifting.selected?.text}</Text>
      </ConfirmSheet>
    </Section>
  );
}
