import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import RecordsIllustration from '../../assets/illustrations/records.svg';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CardListSkeleton, Skeleton} from '../../components/Skeleton';
import {TabPage} from '../../components/TabPage';
import {useArticles} from '../../hooks/articles';
import {getLanguage} from '../../i18n';
import {radius} from '../../theme/tokens';
import {ArticleCard, FeaturedArticleCard} from './ArticleCard';

const CATEGORIES = ['all', 'relief', 'prevention'] as const;

export function SelfCareScreen() {
  const {t} = useTranslation();
  const [category, setCategory] = useState<(typeof CATEGORIES)[number]>('all');
  const query = useArticles(getLanguage(), category);
  const emptyAction =
    category === 'all'
      ? {label: t('articles.checkAgain'), onPress: query.refetch}
      : {label: t('articles.showAll'), onPress: () => setCategory('all')};

  return (
    <TabPage
      title={t('common.tabs.SelfCare')}
      headerContent={
        <SegmentedControl
          options={CATEGORIES.map(value => ({
            value,
            label: t(`articles.categories.${value}`),
          }))}
          value={category}
          onChange={setCategory}
        />
      }>
      <QueryList
        key={category}
        query={query}
        renderItem={(article, index) =>
          index === 0 ? (
            <FeaturedArticleCard article={article} />
          ) : (
            <ArticleCard article={article} />
          )
        }
        skeleton={
          <>
            <Skeleton height={268} borderRadius={radius.card} />
            <CardListSkeleton imageSize={64} />
          </>
        }
        empty={
          <EmptyState
            illustration={RecordsIllustration}
            title={t('articles.emptyTitle')}
            message={t('articles.emptyMessage')}
            action={emptyAction}
          />
        }
      />
    </TabPage>
  );
}
