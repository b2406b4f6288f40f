import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {DownloadError} from '../../api/errors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {useExportData} from '../../hooks/accountData';
import {showToast} from '../../utils/toasts';

export function ExportCard() {
  const {t} = useTranslation();
  const exportData = useExportData();

  function showRateLimitError(error: unknown): boolean {
    const isRateLimited =
      error instanceof DownloadError && error.status === 429;
    if (isRateLimited) {
      showToast({type: 'warning', title: t('errors.codes.rate_limited')});
    }
    return isRateLimited;
  }

  return (
    <Card>
      <Column gap={4}>
        <AppText role="heading" variant="heading">
          {t('myPage.export.title')}
        </AppText>
        <AppText color="textMuted">{t('myPage.export.message')}</AppText>
      </Column>
      <Button
        requiresConnection
        variant="secondary"
        icon={Download}
        label={t('myPage.export.submit')}
        isPending={exportData.isPending}
        onPress={() =>
          exportData.submit(undefined, {onError: showRateLimitError})
        }
      />
    </Card>
  );
}
