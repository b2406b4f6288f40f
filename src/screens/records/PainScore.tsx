import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Layout';
import type {ColorName} from '../../theme/tokens';

type Props = {pain: number | null; color: ColorName};

export function PainScore({pain, color}: Props) {
  const {t} = useTranslation();
  return (
    <Row
      accessible
      aria-label={pain === null ? t('records.pain.missing') : undefined}
      gap={4}
      align="baseline">
      <AppText variant="secondary" color="textMuted">
        {t('records.pain.label')}
      </AppText>
      <AppText variant="heading" color={color}>
        {pain ?? '–'}
      </AppText>
    </Row>
  );
}
