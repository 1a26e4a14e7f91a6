import { useEffect, useState } from 'react';
import { t } from '../../i18n';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import NoteSheet from './NoteSheet';

// The next request appears under the same thumb, so a double tap would otherwise approve it unseen.
const ARMING_MS = 400;

/** Approve, and Reject and Ask with their notes. `onNote(decision, note)` reports the last two. */
export default function DecisionBar({ isBusy, onApprove, onNote }) {
  const [isArmed, setIsArmed] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);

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
    <ButtonRow>
      {noteButton('reject', 'danger')}
      {noteButton('ask', 'secondary')}
      <Button
        grow
        title={t('staff.decision.approve')}
        busy={isBusy}
        disabled={!isArmed}
        onPress={onApprove}
      />
      {['reject', 'ask'].map((decision) => (
        <NoteSheet
          key={decision}
          decision={decision}
          visible={openSheet === decision}
          onClose={() => setOpenSheet(null)}
          onSend={(note) => onNote(decision, note)}
        />
      ))}
    </ButtonRow>
  );
}
