import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {LinkRead} from '../../api/generated';
import RecordsIllustration from '../../assets/illustrations/records.svg';
import {EmptyState} from '../../components/EmptyState';
import {useDevice} from '../../context/DeviceContext';
import {showToast} from '../../utils/toasts';

type Props = {email: string; link: LinkRead | undefined};

export function EmptyRecords({email, link}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clipboard} = useDevice();

  function copyEmail() {
    clipboard.copyText(email);
    showToast({type: 'success', title: t('records.empty.emailCopied')});
  }

  const nextStep = link
    ? {
        message: t('records.empty.linked'),
        action: {
          label: t('records.empty.book'),
          onPress: () =>
            navigation.navigate('ClinicDetail', {clinicId: link.clinicId}),
        },
      }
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
