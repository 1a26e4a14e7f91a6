import { useRef } from 'react';
import { t } from '../i18n';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before an action. Either answer calls `onClose`; `onConfirm` runs once the sheet has gone. */
export default function ConfirmSheet({
  visible,
  title,
  message,
  confirmTitle,
  cancelTitle = t('common.cancel'),
  destructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const isConfirmed = useRef(false);

  function answer(isYes) {
    isConfirmed.current = isYes;
    onClose();
  }

  function finish() {
    if (isConfirmed.current) onConfirm();
    isConfirmed.current = false;
  }

  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" title={cancelTitle} onPress={() => answer(false)} />
      <Button
        grow
        variant={destructive ? 'danger' : 'primary'}
        title={confirmTitle}
        onPress={() => answer(true)}
      />
    </ButtonRow>
  );

  return (
    <Sheet visible={visible} title={title} footer={footer} onClose={onClose} onClosed={finish}>
      {Boolean(message) && <Text variant="supporting">{message}</Text>}
      {children}
    </Sheet>
  );
}
