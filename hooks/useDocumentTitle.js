import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { t } from '../i18n';

/** Names the browser's tab after the screen that is in front. */
export function useDocumentTitle(title) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = title ? t('common.documentTitle', { title }) : t('common.appName');
    }, [title]),
  );
}
