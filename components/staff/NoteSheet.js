import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { SAVED_REASON_LIMIT, requiredNote } from '../../domain/moderation';
import { useSchemaForm } from '../../hooks/useForms';
import { queueWrite } from '../../hooks/useOutbox';
import { useSavedReasons } from '../../hooks/useStaffRequests';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import Button from '../Button';
import Checkbox from '../Checkbox';
import FormField from '../FormField';
import IconButton from '../IconButton';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

const noteForm = z.object({ note: requiredNote });
const BUILT_IN_REASONS = {
  reject: ['scope', 'mismatch', 'unconfirmed'],
  ask: ['barcode', 'front', 'ingredients'],
};

const changeReasons = (command, payload) =>
  queueWrite(command, payload).catch((error) => showToast(describeError(error)));

function Reason({ id, text, onChoose }) {
  return (
    <View style={styles.reason}>
      <View style={styles.words}>
        <Row title={text} onPress={() => onChoose(text)} />
      </View>
      {id && (
        <IconButton
          icon="trash-outline"
          size={32}
          label={t('staff.note.remove', { text })}
          onPress={() => changeReasons('staff.deleteReason', { id })}
        />
      )}
    </View>
  );
}

/** Takes the note for a `decision`, 'reject' or 'ask'. `onSend(note)` runs once the sheet has closed. */
export default function NoteSheet({ decision, visible, onClose, onSend }) {
  const form = useSchemaForm(noteForm, { defaultValues: { note: '' } });
  const saved = useSavedReasons();
  const [isKept, setIsKept] = useState(false);
  const [confirmedNote, setConfirmedNote] = useState(null);
  const reasons = [
    ...saved.filter((reason) => reason.decision === decision),
    ...BUILT_IN_REASONS[decision].map((name) => ({ text: t(`staff.reasons.${decision}.${name}`) })),
  ];
  const isFull = saved.length >= SAVED_REASON_LIMIT;

  function confirm({ note }) {
    if (isKept) changeReasons('staff.saveReason', { decision, text: note });
    setConfirmedNote(note);
    onClose();
  }

  function sendConfirmed() {
    if (confirmedNote) onSend(confirmedNote);
    setConfirmedNote(null);
  }

  return (
    <Sheet
      visible={visible}
      title={t(`staff.note.${decision}Title`)}
      footer={<Button title={t(`staff.note.${decision}`)} onPress={form.handleSubmit(confirm)} />}
      onClose={onClose}
      onClosed={sendConfirmed}
    >
      <FormField multiline control={form.control} name="note" label={t('staff.decision.note')} />
      <Checkbox
        label={t('staff.note.save')}
        hint={isFull ? t('staff.note.full', { count: SAVED_REASON_LIMIT }) : undefined}
        disabled={isFull}
        checked={isKept}
        onChange={setIsKept}
      />
      <RowGroup title={t('staff.note.reasons')}>
        {reasons.map(({ id, text }) => (
          <Reason
            key={id ?? text}
            id={id}
            text={text}
            onChoose={(note) => form.setValue('note', note, { shouldValidate: true })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
