import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import type {ArticleSummary} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {IconLabel} from '../../components/IconLabel';
import {Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import {i18n} from '../../i18n';
import {DAY_MS} from '../../utils/dates';
import {joinDetails} from '../../utils/format';

const NEW_ARTICLE_AGE_MS = 14 * DAY_MS;

type Props = {article: ArticleSummary};

export function formatStepsAndMinutes({
  stepCount,
  minutes,
}: ArticleSummary): string {
  return joinDetails(
    stepCount > 0 && i18n.t('articles.stepCount', {count: stepCount}),
    minutes !== null && i18n.t('common.minutes', {count: minutes}),
  );
}

export function CategoryLabel({
  article,
  marksNew,
}: Props & {marksNew?: boolean}) {
  const {t} = useTranslation();
  const isNew =
    Date.now() - Date.parse(article.publishedAt) < NEW_ARTICLE_AGE_MS;
  return (
    <Row wrap>
      {marksNew && isNew && <Pill tone="warning" label={t('articles.new')} />}
      <AppText bold variant="caption" color="linkText">
        {t(`articles.categories.${article.category}`)}
      </AppText>
    </Row>
  );
}

export function SupervisorLabel({article: {supervisor}}: Props) {
  const {t} = useTranslation();
  return supervisor ? (
    <IconLabel icon={BadgeCheck}>
      {t('articles.supervisedBy', {supervisor})}
    </IconLabel>
  ) : (
    <IconLabel icon={Info}>{t('articles.notReviewed')}</IconLabel>
  );
}
