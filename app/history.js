import { useState } from 'react';
import ConfirmSheet from '../components/ConfirmSheet';
import IconButton from '../components/IconButton';
import HistoryList from '../components/scanner/HistoryList';
import Screen from '../components/Screen';
import { t } from '../i18n';
import { clearHistory } from '../services/scanner/history';
import { useScanHistory } from '../stores/scan';
import { showToast } from '../stores/toast';

export default function HistoryScreen() {
  const { entries, isLoaded } = useScanHistory();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearButton = (
    <IconButton icon="trash-outline" label={t('scan.history.clear')} onPress={() => setIsConfirming(true)} />
  );

  return (
    <Screen title={t('scan.history.title')} layout="list" actions={entries.length > 0 && clearButton}>
      <HistoryList entries={entries} isLoaded={isLoaded} />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('scan.history.clearTitle')}
        message={t('scan.history.clearMessage')}
        confirmTitle={t('scan.history.clearConfirm')}
        onConfirm={() => clearHistory().catch(() => showToast(t('scan.history.clearFailed')))}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
