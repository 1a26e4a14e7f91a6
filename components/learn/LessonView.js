import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { radii, space } from '../../utils/theme';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import Skeleton from '../Skeleton';

/** The states around one article or video. */
export default function LessonView({ query, children }) {
  return (
    <QueryView
      query={query}
      skeleton={
        <View style={styles.skeleton}>
          <Skeleton height={200} radius={radii.card} />
          <Skeleton width="80%" height={28} />
          <Skeleton />
          <Skeleton width="60%" />
        </View>
      }
      notFound={
        <EmptyState
          icon="book-outline"
          title={t('learn.gone')}
          message={t('learn.goneHint')}
          action={{ title: t('learn.backToLearn'), href: '/learn' }}
        />
      }
    >
      {children}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md },
});
