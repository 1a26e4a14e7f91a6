import { useState } from 'react';
import { t } from '../../i18n';
import ConfirmSheet from '../ConfirmSheet';
import ReasonChoice from './ReasonChoice';

/** Confirms a hide. For a review it also asks which reason its author is given. */
export default function HideSheet({ reportCase: { targetType, reasons }, visible, onHide, onClose }) {
  const [reason, setReason] = useState(reasons[0]?.reason);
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
      {targetType === 'review' && <ReasonChoice value={reason} onChange={setReason} />}
    </ConfirmSheet>
  );
}
