import { StyleSheet } from 'react-native';
import { useLessons } from '../../hooks/useLearn';
import { t } from '../../i18n';
import Rail from '../Rail';
import Section from '../Section';
import LessonCard from './LessonCard';

const SHOWN = 6;

export default function RecommendedArticles() {
  const articles = useLessons('articles').items.slice(0, SHOWN);
  if (articles.length === 0) return null;
  const title = t('learn.recommended');

  return (
    <Section
      title={title}
      icon="book-outline"
      action={{
        title: t('common.seeAll'),
        label: t('common.seeAllOf', { title }),
        href: '/learn?kind=articles',
      }}
    >
      <Rail>
        {articles.map((article) => (
          <LessonCard key={article.id} lesson={article} compact style={styles.card} />
        ))}
      </Rail>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { width: 252 },
});
