import { useState } from 'react';
import { t } from '../../i18n';
import ConfirmSheet from '../ConfirmSheet';
import ReasonChoice from './ReasonChoice';

/** Confirms a hide and asks for its reason, which a review's author is told. */
export default function HideSheet({ targetType, likelyReason = 'spam', visible, onHide, onClose }) {
  const [reason, setReason] = useState(likelyReason);
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t(`reports.queue.hideTitle.${targetType}`)}
      message={t(`reports.queue.hideMessage.${targetType}`)}
      confirmTitle={t(`reports.queue.hideConfirm.${targetType}`)}
      onConfirm={() => onHide(reason)}
      onClose={onClose}
    >
      <ReasonChoice value={reason} onChange={setReason} />
    </ConfirmSheet>
  );
}
