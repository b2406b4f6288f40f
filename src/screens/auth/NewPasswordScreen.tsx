import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../api/errors';
import {
  BirthYearField,
  CodeField,
  PasswordField,
} from '../../components/AccountFields';
import {Button} from '../../components/Button';
import {PageIntro} from '../../components/PageIntro';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TextButton} from '../../components/TextButton';
import {
  useConfirmPasswordReset,
  useRequestPasswordReset,
} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {showToast} from '../../utils/toasts';
import {
  normalizeDigits,
  validateBirthYear,
  validateCode,
  validateNewPassword,
} from '../../utils/validation';

export function NewPasswordScreen({
  navigation,
  route,
}: ScreenProps<'NewPassword'>) {
  const {email} = route.params;
  const {t} = useTranslation();
  const requestReset = useRequestPasswordReset();
  const confirmReset = useConfirmPasswordReset();
  // The server asks for it only after a correct code, so that it reveals nothing about the account.
  const [needsBirthYear, setNeedsBirthYear] = useState(false);
  const form = useForm({
    initialValues: {resetCode: '', password: '', birthYear: ''},
    validateValues: values => ({
      resetCode: validateCode(values.resetCode),
      password: validateNewPassword(values.password),
      birthYear: needsBirthYear
        ? validateBirthYear(values.birthYear)
        : undefined,
    }),
  });

  function submitForm() {
    if (!form.validateForm()) {
      return;
    }
    const {resetCode, password, birthYear} = form.values;
    confirmReset.submit(
      {
        email,
        password,
        resetCode: normalizeDigits(resetCode),
        birthYear: needsBirthYear
          ? Number(normalizeDigits(birthYear))
          : undefined,
      },
      {
        onSuccess() {
          showToast({type: 'success', title: t('auth.reset.done')});
          navigation.popTo('Welcome');
        },
        onError(error) {
          if (getErrorCode(error) === 'birth_year_required') {
            setNeedsBirthYear(true);
          }
          return form.showServerError(error);
        },
      },
    );
  }

  function resendCode() {
    requestReset.submit(email, {
      onSuccess: () =>
        showToast({type: 'success', title: t('auth.reset.resent')}),
    });
  }

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <Button
          requiresConnection
          label={t('auth.reset.submit')}
          isPending={confirmReset.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent gap={20} rejectionCount={form.rejectionCount}>
        <PageIntro
          title={t('auth.reset.codeHeading')}
          message={t('auth.reset.codeMessage', {email})}
        />
        <CodeField {...form.getFieldProps('resetCode')} />
        <PasswordField
          isNew
          label={t('auth.newPassword')}
          {...form.getFieldProps('password')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        {needsBirthYear && (
          <BirthYearField {...form.getFieldProps('birthYear')} />
        )}
        <TextButton
          label={t('auth.reset.resend')}
          disabled={requestReset.isPending}
          onPress={resendCode}
        />
      </ScrollContent>
    </Screen>
  );
}
