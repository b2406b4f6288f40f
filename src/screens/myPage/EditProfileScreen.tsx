import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BirthYearField,
  NameField,
  SexField,
} from '../../components/AccountFields';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {DiscardGuard} from '../../components/DiscardGuard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useSignedInUser, useUpdateProfile} from '../../hooks/profile';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {showToast} from '../../utils/toasts';
import {
  normalizeDigits,
  validateBirthYear,
  validateName,
} from '../../utils/validation';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  const {t} = useTranslation();
  const user = useSignedInUser();
  const updateProfile = useUpdateProfile();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    initialValues: {
      displayName: user.displayName,
      birthYear: String(user.birthYear),
      sex: user.sex,
    },
    validateValues: values => ({
      displayName: validateName(values.displayName),
      birthYear: validateBirthYear(values.birthYear),
    }),
  });
  const {displayName, sex} = form.values;
  const birthYear = Number(normalizeDigits(form.values.birthYear));

  // Leaving must follow the render in which `DiscardGuard` stops blocking it.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function submitForm() {
    if (form.validateForm()) {
      updateProfile.submit(
        {displayName, birthYear, sex},
        {
          onSuccess() {
            showToast({type: 'success', title: t('myPage.profile.saved')});
            setIsSaved(true);
          },
          onError: form.showServerError,
        },
      );
    }
  }

  return (
    <Screen
      title={t('myPage.profile.title')}
      footer={
        <Button
          requiresConnection
          label={t('myPage.profile.save')}
          isPending={updateProfile.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent gap={20} rejectionCount={form.rejectionCount}>
        <NameField
          {...form.getFieldProps('displayName')}
          returnKeyType="done"
        />
        <BirthYearField
          {...form.getFieldProps('birthYear')}
          returnKeyType="done"
          readOnly={!user.canChangeBirthYear}
          hint={t(
            user.canChangeBirthYear
              ? 'myPage.profile.birthYearHint'
              : 'errors.codes.birth_year_locked',
          )}
        />
        <SexField {...form.getFieldProps('sex')} />
        <ListCard>
          <ListRow
            icon={Mail}
            title={t('myPage.email.title')}
            subtitle={user.email}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          <ListRow
            icon={Lock}
            title={t('myPage.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
      </ScrollContent>
      <DiscardGuard isActive={form.isEdited && !isSaved} />
    </Screen>
  );
}
