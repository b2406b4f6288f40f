import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {EmailField, PasswordField} from '../../components/AccountFields';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useRequestEmailChange, useSignedInUser} from '../../hooks/profile';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {buildNextFieldProps} from '../../utils/fieldFocus';
import {
  normalizeEmail,
  validateEmail,
  validatePassword,
} from '../../utils/validation';

export function ChangeEmailScreen({navigation}: ScreenProps<'ChangeEmail'>) {
  const {t} = useTranslation();
  const user = useSignedInUser();
  const requestEmailChange = useRequestEmailChange();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {email: '', password: ''},
    validateValues: ({email, password}) => ({
      email:
        normalizeEmail(email) === user.email
          ? t('myPage.email.unchanged')
          : validateEmail(email),
      password: validatePassword(password),
    }),
    fieldsByErrorCode: {email_taken: 'email'},
  });

  function submitForm() {
    if (form.validateForm()) {
      requestEmailChange.submit(
        {...form.values, email: normalizeEmail(form.values.email)},
        {
          onSuccess: () => navigation.replace('VerifyEmail'),
          onError: form.showServerError,
        },
      );
    }
  }

  return (
    <Screen
      title={t('myPage.email.title')}
      footer={
        <Button
          requiresConnection
          label={t('auth.reset.sendCode')}
          isPending={requestEmailChange.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent gap={20} rejectionCount={form.rejectionCount}>
        <AppText color="textMuted">
          {t('myPage.email.message', {email: user.email})}
        </AppText>
        <EmailField
          label={t('myPage.email.newEmail')}
          {...form.getFieldProps('email')}
          {...buildNextFieldProps(passwordRef)}
        />
        <PasswordField
          ref={passwordRef}
          label={t('myPage.password.current')}
          {...form.getFieldProps('password')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Notice message={t('myPage.email.linksNotice')} />
      </ScrollContent>
    </Screen>
  );
}
