import {useTranslation} from 'react-i18next';
import {CodeField} from '../../components/AccountFields';
import {Button} from '../../components/Button';
import {Column} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {PageIntro} from '../../components/PageIntro';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TextButton} from '../../components/TextButton';
import {
  useCancelEmailChange,
  useResendVerificationCode,
  useSignedInUser,
  useVerifyEmail,
} from '../../hooks/profile';
import {useForm} from '../../hooks/useForm';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/routes';
import {showToast} from '../../utils/toasts';
import {normalizeDigits, validateCode} from '../../utils/validation';
import {ResendCodeButton} from '../auth/ResendCodeButton';

export function VerifyEmailScreen({navigation}: ScreenProps<'VerifyEmail'>) {
  const {t} = useTranslation();
  const {email, pendingEmail} = useSignedInUser();
  const isOnline = useIsOnline();
  const verifyEmail = useVerifyEmail();
  const resendCode = useResendVerificationCode();
  const cancelEmailChange = useCancelEmailChange();
  const form = useForm({
    initialValues: {verificationCode: ''},
    validateValues: values => ({
      verificationCode: validateCode(values.verificationCode),
    }),
    fieldsByErrorCode: {email_taken: 'verificationCode'},
  });

  function submitForm() {
    if (form.validateForm()) {
      verifyEmail.submit(normalizeDigits(form.values.verificationCode), {
        onSuccess() {
          showToast({
            type: 'success',
            title: t(pendingEmail ? 'myPage.email.done' : 'myPage.verify.done'),
          });
          navigation.goBack();
        },
        onError: form.showServerError,
      });
    }
  }

  function keepCurrentEmail() {
    cancelEmailChange.submit(undefined, {onSuccess: () => navigation.goBack()});
  }

  return (
    <Screen
      title={t('myPage.verify.title')}
      footer={
        <Button
          requiresConnection
          label={t('myPage.verify.submit')}
          isPending={verifyEmail.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent gap={20} rejectionCount={form.rejectionCount}>
        <PageIntro
          title={t('auth.reset.codeHeading')}
          message={t('myPage.verify.message', {email: pendingEmail ?? email})}
        />
        <CodeField
          {...form.getFieldProps('verificationCode')}
          hint={t('myPage.verify.codeHint')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Column gap={4}>
          <ResendCodeButton write={resendCode} input={undefined} />
          {pendingEmail ? (
            <TextButton
              label={t('myPage.verify.keepEmail')}
              disabled={!isOnline || cancelEmailChange.isPending}
              onPress={keepCurrentEmail}
            />
          ) : (
            <TextButton
              label={t('myPage.verify.changeEmail')}
              onPress={() => navigation.replace('ChangeEmail')}
            />
          )}
        </Column>
        <Notice tone="neutral" message={t('myPage.verify.reason')} />
      </ScrollContent>
    </Screen>
  );
}
