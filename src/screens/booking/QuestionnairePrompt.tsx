import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {TextButton} from '../../components/TextButton';

type Props = {onAccept(): void; onDismiss(): void};

export function QuestionnairePrompt({onAccept, onDismiss}: Props) {
  const {t} = useTranslation();
  return (
    <Card gap={6} style={styles.card}>
      <ListRow
        icon={ClipboardPen}
        title={t('booking.result.questionnaireTitle')}
        subtitle={t('booking.result.questionnaireMessage')}
      />
      <Button label={t('booking.result.fillIn')} onPress={onAccept} />
      <TextButton
        label={t('booking.result.later')}
        onPress={() => onDismiss()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 8}});
