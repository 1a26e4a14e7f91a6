import { useWriteDone } from '../../hooks/useOutbox';
import { usePickerReturn } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';

const TOO_LATE = {
  'request.cancel': 'requests.cancel.tooLate',
  'request.finish': 'requests.detail.notFinished',
};

/** What requests need on every screen: word of a step that came too late, and a way back from Android's picker. */
export default function RequestWatcher() {
  usePickerReturn();
  useWriteDone(({ entry: { command }, error }) => {
    if (TOO_LATE[command] && error?.code === 'invalid_transition') showToast(t(TOO_LATE[command]));
  });
  return null;
}
