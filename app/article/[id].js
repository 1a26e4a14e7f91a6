import { useLocalSearchParams } from 'expo-router';
import FavoriteButton from '../../components/favorites/FavoriteButton';
import ArticleBody from '../../components/learn/ArticleBody';
import LessonView from '../../components/learn/LessonView';
import Screen from '../../components/Screen';
import { articleSummarySchema } from '../../domain/learn';
import { useArticle } from '../../hooks/useLearn';
import { t } from '../../i18n';

export default function ArticleScreen() {
  const query = useArticle(useLocalSearchParams().id);
  const summary = query.data && articleSummarySchema.parse(query.data);

  return (
    <Screen
      title={t('learn.article')}
      documentTitle={summary?.title}
      backTo="/learn"
      actions={summary && <FavoriteButton targetType="article" target={summary} />}
    >
      <LessonView query={query}>{(article) => <ArticleBody article={article} />}</LessonView>
    </Screen>
  );
}
