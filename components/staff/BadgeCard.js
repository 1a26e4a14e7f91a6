import { useController } from 'react-hook-form';
import { z } from 'zod';
import { WITHDRAWAL_REASONS } from '../../domain/product';
import { optionalNote } from '../../domain/request';
import { useDraftForm } from '../../hooks/useForms';
import { useSelection } from '../../hooks/useScreen';
import { useStaffWrite } from '../../hooks/useStaffProduct';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import Button from '../Button';
import Card from '../Card';
import ChoiceList from '../ChoiceList';
import FormField from '../FormField';
import Sheet from '../Sheet';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import BadgeBasis from './BadgeBasis';
import Checks from './Checks';
import FormProblems from './FormProblems';
import ProductAlerts from './ProductAlerts';

// Each step changes how the listing stands. Its `fields` are what the sheet asks for, beside a note.
const VERIFY = { hint: 'giveBadgeHint', change: { verified: true }, fields: { checks: z.array(z.string()) } };
const STEPS = {
  giveBadge: VERIFY,
  restoreBadge: VERIFY,
  withdrawBadge: {
    hint: 'withdrawBadgeHint',
    change: { verified: false },
    fields: { withdrawalReason: z.enum(WITHDRAWAL_REASONS) },
  },
  restoreListing: { hint: 'restoreListingHint', change: { withdrawn: false }, fields: {} },
};

function describeStanding({ withdrawn, verified, verifiedAt, badgeWithdrawnAt }) {
  if (withdrawn) return { step: 'restoreListing', tone: 'failed', label: t('staff.link.withdrawn') };
  if (verified) {
    return {
      step: 'withdrawBadge',
      tone: 'done',
      label: t('staff.product.verifiedOn', { date: formatDate(verifiedAt) }),
    };
  }
  if (!badgeWithdrawnAt) return { step: 'giveBadge', tone: 'waiting', label: t('staff.link.unverified') };
  const label = t('staff.product.badgeWithdrawnOn', { date: formatDate(badgeWithdrawnAt) });
  return { step: 'restoreBadge', tone: 'waiting', label };
}

function ReasonChoice({ control }) {
  const { field, fieldState } = useController({ control, name: 'withdrawalReason' });
  const label = t('staff.fields.withdrawalReason');
  return (
    <>
      <Text variant="labelSmall">{label}</Text>
      <ChoiceList
        label={label}
        options={WITHDRAWAL_REASONS.map((value) => ({
          value,
          label: t(`staff.withdrawal.${value}`),
          hint: t(`verdict.reasons.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}

/** How a product stands, and the one step that changes it: giving or withdrawing its badge, or restoring it. */
export default function BadgeCard({ product }) {
  const { step, ...capsule } = describeStanding(product);
  // The sheet keeps what it opened with. If a colleague changes the product meanwhile, the server refuses the step.
  const sheet = useSelection();
  const asked = sheet.selected ?? { step, version: product.version };
  const { hint, change, fields } = STEPS[asked.step];
  const form = useDraftForm(z.object({ ...fields, note: optionalNote }), {
    name: `staff-badge/${product.id}`,
    start: { withdrawalReason: null, checks: [], note: '' },
  });
  const write = useStaffWrite('staff.editProduct', product, form);
  const variantOf = (name, otherwise) => (name === 'withdrawBadge' ? 'danger' : otherwise);

  function confirm(values) {
    sheet.close();
    const body = { ...change, ...values, version: asked.version };
    return write.send({ body }, { message: t('staff.product.saved') });
  }

  const footer = (
    <>
      <FormProblems control={form.control} />
      <Button
        variant={variantOf(asked.step, 'primary')}
        title={t('staff.product.confirm')}
        disabled={!sheet.isOpen}
        onPress={form.handleSubmit(confirm)}
      />
    </>
  );

  return (
    <Card>
      <Text variant="serifTitle" heading={2}>
        {product.name}
      </Text>
      <StatusCapsule {...capsule} />
      <BadgeBasis checks={product.checks} reason={product.withdrawalReason} />
      <Button
        compact
        variant={variantOf(step, 'secondary')}
        title={t(`staff.product.${step}`)}
        disabled={write.isUnderWay}
        onPress={() => sheet.open({ step, version: product.version })}
      />
      <Sheet
        visible={sheet.isOpen}
        title={t(`staff.product.${asked.step}`)}
        footer={footer}
        onClose={sheet.close}
      >
        <Text variant="supporting">{t(`staff.product.${hint}`)}</Text>
        {fields.checks && <ProductAlerts product={product} />}
        {fields.checks && <Checks control={form.control} />}
        {fields.withdrawalReason && <ReasonChoice control={form.control} />}
        <FormField optional control={form.control} name="note" label={t('staff.product.privateNote')} />
      </Sheet>
    </Card>
  );
}
