import {useTranslation} from 'react-i18next';
import RecordsIllustration from '../../assets/illustrations/records.svg';
import {EmptyState} from '../../components/EmptyState';
import {useDevice} from '../../context/DeviceContext';
import {showToast} from '../../utils/toasts';

type Props = {email: string; isLinked: boolean};

export function EmptyRecords({email, isLinked}: Props) {
  const {t} = useTranslation();
  const {clipboard} = useDevice();

  function copyEmail() {
    clipboard.copyText(email);
    showToast({type: 'success', title: t('records.empty.emailCopied')});
  }

  const nextStep = isLinked
    ? {message: t('records.empty.linked')}
    : {
        message: t('records.empty.unlinked', {email}),
        action: {label: t('records.empty.copyEmail'), onPress: copyEmail},
      };
  return (
    <EmptyState
      illustration={RecordsIllustration}
      title={t('records.empty.title')}
      {...nextStep}
    />
  );
}
