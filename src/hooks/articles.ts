import {useQuery} from '@tanstack/react-query';
import {
  getArticle,
  listArticles,
  type ArticleCategory,
  type Locale,
} from '../api/generated';
import {fetchAllPages} from '../api/pagination';
import {useAccount} from '../context/AccountContext';

/** Filters one stored list on the phone, so that every category opens offline. */
export function useArticles(
  language: Locale,
  category: ArticleCategory | 'all',
) {
  const {client} = useAccount();
  return useQuery({
    queryKey: ['articles', 'list', language],
    queryFn: () =>
      fetchAllPages(page => listArticles({client, query: {...page, language}})),
    select: articles =>
      articles.filter(
        article => category === 'all' || article.category === category,
      ),
  });
}

export function useArticle(articleId: string) {
  const {client} = useAccount();
  return useQuery({
    queryKey: ['articles', 'detail', articleId],
    queryFn: async () =>
      (await getArticle({client, path: {id: articleId}})).data,
  });
}
