import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {ArticleSummary} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {PublicImage} from '../../components/PublicImage';
import {radius} from '../../theme/tokens';
import {
  CategoryLabel,
  formatStepsAndMinutes,
  SupervisorLabel,
} from './ArticleLabels';

type Props = {article: ArticleSummary};

function useOpenArticle({id}: ArticleSummary): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('ArticleDetail', {articleId: id});
}

export function FeaturedArticleCard({article}: Props) {
  const openArticle = useOpenArticle(article);
  return (
    <Card padding={0} gap={0} onPress={openArticle}>
      <PublicImage url={article.cover?.url} style={styles.cover} />
      <Column gap={2} style={styles.featuredText}>
        <CategoryLabel marksNew article={article} />
        <AppText variant="heading">{article.title}</AppText>
        <SupervisorLabel article={article} />
      </Column>
    </Card>
  );
}

export function ArticleCard({article}: Props) {
  const openArticle = useOpenArticle(article);
  return (
    <Card padding={10} onPress={openArticle}>
      <Row gap={12}>
        <PublicImage
          url={article.cover?.thumbnailUrl}
          style={styles.thumbnail}
        />
        <Column fill>
          <CategoryLabel article={article} />
          <AppText bold>{article.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatStepsAndMinutes(article)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 2,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  featuredText: {paddingHorizontal: 16, paddingVertical: 12},
  thumbnail: {width: 96, height: 76, borderRadius: radius.control},
});
