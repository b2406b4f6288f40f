import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {PasswordField} from '../../components/AccountFields';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useChangePassword} from '../../hooks/profile';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {buildNextFieldProps} from '../../utils/fieldFocus';
import {showToast} from '../../utils/toasts';
import {validateNewPassword, validatePassword} from '../../utils/validation';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const {t} = useTranslation();
  const changePassword = useChangePassword();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {currentPassword: '', newPassword: ''},
    validateValues: values => ({
      currentPassword: validatePassword(values.currentPassword),
      newPassword: validateNewPassword(values.newPassword),
    }),
  });

  function submitForm() {
    if (form.validateForm()) {
      changePassword.submit(form.values, {
        onSuccess() {
          showToast({type: 'success', title: t('myPage.password.done')});
          navigation.goBack();
        },
        onError: form.showServerError,
      });
    }
  }

  return (
    <Screen
      title={t('myPage.password.title')}
      footer={
        <Button
          requiresConnection
          label={t('myPage.password.submit')}
          isPending={changePassword.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent gap={20} rejectionCount={form.rejectionCount}>
        <PasswordField
          label={t('myPage.password.current')}
          hint={t('myPage.password.forgottenHint')}
          {...form.getFieldProps('currentPassword')}
          {...buildNextFieldProps(newPasswordRef)}
        />
        <PasswordField
          isNew
          ref={newPasswordRef}
          label={t('auth.newPassword')}
          {...form.getFieldProps('newPassword')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Notice message={t('myPage.password.signOutNotice')} />
      </ScrollContent>
    </Screen>
  );
}
