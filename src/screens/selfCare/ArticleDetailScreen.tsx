import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FallbackScreen} from '../../components/FallbackScreen';
import {IconLabel} from '../../components/IconLabel';
import {Column} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton} from '../../components/Skeleton';
import {useArticle} from '../../hooks/articles';
import type {ScreenProps} from '../../navigation/routes';
import {radius} from '../../theme/tokens';
import {getWallClock} from '../../utils/dates';
import {formatDate, joinDetails} from '../../utils/format';
import {ArticleBody} from './ArticleBody';
import {ArticleImage} from './ArticleImage';
import {
  CategoryLabel,
  formatStepsAndMinutes,
  SupervisorLabel,
} from './ArticleLabels';

const SKELETON = (
  <>
    <Skeleton height={208} borderRadius={radius.card} />
    <Skeleton width="85%" height={28} />
    <Skeleton width="55%" />
    <Skeleton height={280} borderRadius={radius.card} />
  </>
);

export function ArticleDetailScreen({route}: ScreenProps<'ArticleDetail'>) {
  const {t} = useTranslation();
  const query = useArticle(route.params.articleId);
  const article = query.data;
  const title = t('common.tabs.SelfCare');

  if (!article) {
    return <FallbackScreen title={title} query={query} skeleton={SKELETON} />;
  }

  const date = formatDate(getWallClock(article.publishedAt).date);
  return (
    <Screen title={title}>
      <ScrollContent gap={16}>
        {article.cover && (
          <ArticleImage media={article.cover} label={article.title} />
        )}
        <Column gap={4}>
          <CategoryLabel marksNew article={article} />
          <AppText role="heading" variant="title">
            {article.title}
          </AppText>
          <SupervisorLabel article={article} />
          <IconLabel icon={Clock}>
            {joinDetails(
              formatStepsAndMinutes(article),
              t('articles.publishedOn', {date}),
            )}
          </IconLabel>
        </Column>
        <Card>
          <ArticleBody article={article} />
        </Card>
        <AppText variant="secondary" color="textMuted">
          {t('articles.disclaimer')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
