import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {useExportData} from '../../hooks/accountData';

export function ExportCard() {
  const {t} = useTranslation();
  const exportData = useExportData();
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
        onPress={exportData.submit}
      />
    </Card>
  );
}
