import { router } from 'expo-router';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useScreen';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';

export default function DeletionDone({ deleteReviews }) {
  useAnnouncement(t('profile.deletion.done'));
  return (
    <View role="status">
      <EmptyState
        icon="checkmark"
        tone="done"
        title={t('profile.deletion.done')}
        message={t(deleteReviews ? 'profile.deletion.doneAll' : 'profile.deletion.doneKept')}
        action={{ title: t('profile.deletion.home'), onPress: () => router.dismissTo('/') }}
      />
    </View>
  );
}
