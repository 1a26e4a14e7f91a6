import { articleSchema, articleSummarySchema, videoSchema } from '../domain/learn';
import { startFromSavedList } from '../services/queryCache';
import { useApiList, useApiQuery } from './useApi';
import { useSkinTags } from './useSkinProfile';

const LISTED = { articles: articleSummarySchema, videos: videoSchema };

/** 'articles' or 'videos', those that match the user's skin profile first. */
export function useLessons(kind) {
  const tags = useSkinTags();
  return useApiList({
    resource: 'learn',
    path: `/${kind}`,
    query: { tags: tags.join() },
    item: LISTED[kind],
    // A key that holds skin data has to be erased with the account's other reads.
    isPrivate: tags.length > 0,
    persist: true,
    ...startFromSavedList(`/${kind}`, LISTED[kind]),
  });
}

const lessonSpec = (kind, id, schema) => ({
  resource: 'learn',
  path: `/${kind}/${encodeURIComponent(id)}`,
  schema,
  persist: true,
});

export const articleSpec = (id) => lessonSpec('articles', id, articleSchema);
export const useArticle = (id) => useApiQuery(articleSpec(id));
export const useVideo = (id) => useApiQuery(lessonSpec('videos', id, videoSchema));
