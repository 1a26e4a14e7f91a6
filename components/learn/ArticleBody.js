import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radii, space } from '../../utils/theme';
import Card from '../Card';
import Divider from '../Divider';
import Picture from '../Picture';
import LessonHeading from './LessonHeading';
import Markdown from './Markdown';

export default function ArticleBody({ article }) {
  return (
    <Card padded={false} style={styles.card}>
      {article.coverUrl && <Picture url={article.coverUrl} style={styles.cover} />}
      <View style={[styles.sheet, article.coverUrl && styles.overlap]}>
        <LessonHeading lesson={article} length={t('learn.readTime', { count: article.readMinutes })} />
        <Divider />
        <Markdown source={article.body} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl },
  cover: { width: '100%', aspectRatio: 1.5 },
  sheet: { backgroundColor: colors.card, borderRadius: radii.xl, padding: space.xl, gap: space.lg },
  overlap: { marginTop: -space.xxl },
});
