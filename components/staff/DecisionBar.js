import { useEffect, useState } from 'react';
import { useKeys } from '../../hooks/useKeys';
import { useIsDesk } from '../../hooks/useLayout';
import { t } from '../../i18n';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Checks from './Checks';
import FormProblems from './FormProblems';
import NoteSheet from './NoteSheet';

// The next request appears under the same thumb, so a double tap would otherwise approve it unseen.
const ARMING_MS = 400;

/** Approve, and Reject and Ask with their notes. `onNote(decision, note)` reports the last two. */
export default function DecisionBar({ form, isBusy, canApprove, onApprove, onNote }) {
  const [isArmed, setIsArmed] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);

  // Approving takes two keys, so that ingredients typed outside their field cannot verify a product.
  const keys = {
    submit: isArmed && canApprove && onApprove,
    r: () => setOpenSheet('reject'),
    q: () => setOpenSheet('ask'),
    i: () => form.setFocus('ingredients'),
  };
  useKeys(isBusy ? {} : keys);

  const noteButton = (decision, variant) => (
    <Button
      grow
      variant={variant}
      title={t(`staff.decision.${decision}`)}
      disabled={isBusy}
      onPress={() => setOpenSheet(decision)}
    />
  );

  return (
    <>
      {useIsDesk() && <Checks withKeys control={form.control} />}
      <FormProblems control={form.control} />
      <ButtonRow>
        {noteButton('reject', 'danger')}
        {noteButton('ask', 'secondary')}
        <Button
          grow
          title={t('staff.decision.approve')}
          busy={isBusy}
          disabled={!isArmed || !canApprove}
          onPress={onApprove}
        />
        {['reject', 'ask'].map((decision) => (
          <NoteSheet
            key={decision}
            decision={decision}
            control={form.control}
            visible={openSheet === decision}
            onClose={() => setOpenSheet(null)}
            onSend={(note) => onNote(decision, note)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
