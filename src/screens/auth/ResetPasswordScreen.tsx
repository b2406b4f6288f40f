import {useTranslation} from 'react-i18next';
import {EmailField} from '../../components/AccountFields';
import {Button} from '../../components/Button';
import {PageIntro} from '../../components/PageIntro';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useRequestPasswordReset} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {normalizeEmail, validateEmail} from '../../utils/validation';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>) {
  const {t} = useTranslation();
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    initialValues: {email: route.params.email},
    validateValues: ({email}) => ({email: validateEmail(email)}),
  });

  function submitForm() {
    if (form.validateForm()) {
      const email = normalizeEmail(form.values.email);
      requestReset.submit(email, {
        onSuccess: () => navigation.navigate('NewPassword', {email}),
        onError: form.showServerError,
      });
    }
  }

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <Button
          requiresConnection
          label={t('auth.reset.sendCode')}
          isPending={requestReset.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent gap={20}>
        <PageIntro
          title={t('auth.reset.emailHeading')}
          message={t('auth.reset.emailMessage')}
        />
        <EmailField
          {...form.getFieldProps('email')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
