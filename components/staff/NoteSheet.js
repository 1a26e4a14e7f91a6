import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SAVED_REASON_LIMIT, requiredNote } from '../../domain/moderation';
import { NOTE_LIMIT } from '../../domain/request';
import { useKeys } from '../../hooks/useKeys';
import { useIsDesk } from '../../hooks/useLayout';
import { queueWrite } from '../../hooks/useOutbox';
import { useSavedReasons } from '../../hooks/useStaffRequests';
import { t } from '../../i18n';
import { toastError } from '../../stores/toast';
import Button from '../Button';
import Checkbox from '../Checkbox';
import IconButton from '../IconButton';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import Text from '../Text';
import TextField from '../TextField';

const REASON_KEYS = 9;
const BUILT_IN_REASONS = {
  reject: ['scope', 'mismatch', 'unconfirmed'],
  ask: ['barcode', 'front', 'ingredients'],
};

const changeReasons = (command, payload) => queueWrite(command, payload).catch(toastError);

function Reason({ id, text, shortcut, onChoose }) {
  return (
    <View style={styles.reason}>
      <View style={styles.words}>
        <Row title={text} value={shortcut} label={text} onPress={() => onChoose(text)} />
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

/**
 * Takes the note for a `decision`, 'reject' or 'ask'. It starts as the note on the decision's form, and is kept in a
 * field of its own, so that an abandoned rejection never goes out with an approval. `onSend(note)` runs once the
 * sheet has closed.
 */
export default function NoteSheet({ decision, control, visible, onClose, onSend }) {
  const { field } = useController({ control, name: `${decision}Note` });
  const formNote = useWatch({ control, name: 'note' });
  const note = field.value ?? formNote;
  const parsed = requiredNote.safeParse(note);
  const saved = useSavedReasons();
  const isDesk = useIsDesk();
  const [isKept, setIsKept] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const [confirmedNote, setConfirmedNote] = useState(null);
  const reasons = [
    ...BUILT_IN_REASONS[decision].map((name) => ({ text: t(`staff.reasons.${decision}.${name}`) })),
    ...saved.filter((reason) => reason.decision === decision),
  ];
  const isFull = saved.length >= SAVED_REASON_LIMIT;

  // A reason replaces another reason, and follows anything typed.
  function choose(text) {
    const typed = reasons.reduce((rest, reason) => rest.replace(reason.text, ''), note).trim();
    field.onChange(`${typed} ${text}`.trim());
  }

  function confirm() {
    setWasTried(true);
    if (!parsed.success) return;
    if (isKept) changeReasons('staff.saveReason', { decision, text: parsed.data });
    setConfirmedNote(parsed.data);
    onClose();
  }

  function sendConfirmed() {
    if (confirmedNote) onSend(confirmedNote);
    setConfirmedNote(null);
  }

  const reasonKeys = reasons.slice(0, REASON_KEYS).map(({ text }, index) => [index + 1, () => choose(text)]);
  useKeys(visible ? { ...Object.fromEntries(reasonKeys), submit: confirm } : {}, { inSheet: true });
  const problem = note.trim() ? t('errors.field.tooLong', { count: NOTE_LIMIT }) : t('errors.field.required');

  return (
    <Sheet
      visible={visible}
      title={t(`staff.note.${decision}Title`)}
      footer={<Button title={t(`staff.note.${decision}`)} onPress={confirm} />}
      onClose={onClose}
      onClosed={sendConfirmed}
    >
      <TextField
        multiline
        label={t('staff.fields.note')}
        value={note}
        onChangeText={field.onChange}
        error={wasTried && !parsed.success ? problem : undefined}
      />
      <Checkbox
        label={t('staff.note.save')}
        hint={isFull ? t('staff.note.full', { count: SAVED_REASON_LIMIT }) : undefined}
        disabled={isFull}
        checked={isKept}
        onChange={setIsKept}
      />
      <RowGroup title={t('staff.note.reasons')}>
        {reasons.map(({ id, text }, index) => (
          <Reason
            key={id ?? text}
            id={id}
            text={text}
            shortcut={isDesk && index < REASON_KEYS ? index + 1 : undefined}
            onChoose={choose}
          />
        ))}
      </RowGroup>
      {isDesk && <Text variant="caption">{t('staff.keys.inSheet')}</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
