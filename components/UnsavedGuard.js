import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { t } from '../i18n';
import ConfirmSheet from './ConfirmSheet';

/** While `when` holds, leaving the screen first asks whether to discard what was typed. */
export default function UnsavedGuard({ when, onDiscard }) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(when, ({ data }) => {
    setHeldAction(data.action);
    setIsAsking(true);
  });

  function leave() {
    onDiscard?.();
    navigation.dispatch(heldAction);
  }

  return (
    <ConfirmSheet
      visible={isAsking}
      destructive
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmTitle={t('common.discard')}
      cancelTitle={t('common.unsaved.keep')}
      onConfirm={leave}
      onClose={() => setIsAsking(false)}
    />
  );
}
