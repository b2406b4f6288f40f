import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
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
import {
  useConfirmPasswordReset,
  useRequestPasswordReset,
  useSignIn,
} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {buildNextFieldProps} from '../../utils/fieldFocus';
import {showToast} from '../../utils/toasts';
import {
  normalizeDigits,
  validateBirthYear,
  validateCode,
  validateNewPassword,
} from '../../utils/validation';
import {ResendCodeButton} from './ResendCodeButton';

export function NewPasswordScreen({
  navigation,
  route,
}: ScreenProps<'NewPassword'>) {
  const {email} = route.params;
  const {t} = useTranslation();
  const requestReset = useRequestPasswordReset();
  const confirmReset = useConfirmPasswordReset();
  const signIn = useSignIn();
  const passwordRef = useRef<TextInput>(null);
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

  function signInWithPassword(password: string) {
    signIn.submit(
      {email, password},
      {
        // The code is used up, so this form cannot be submitted again.
        onError() {
          showToast({type: 'success', title: t('auth.reset.done')});
          navigation.popTo('Welcome');
          return true;
        },
      },
    );
  }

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
        onSuccess: () => signInWithPassword(password),
        onError(error) {
          if (getErrorCode(error) === 'birth_year_required') {
            setNeedsBirthYear(true);
          }
          return form.showServerError(error);
        },
      },
    );
  }

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <Button
          requiresConnection
          label={t('auth.reset.submit')}
          isPending={confirmReset.isPending || signIn.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent gap={20} rejectionCount={form.rejectionCount}>
        <PageIntro
          title={t('auth.reset.codeHeading')}
          message={t('auth.reset.codeMessage', {email})}
        />
        <CodeField
          {...form.getFieldProps('resetCode')}
          {...buildNextFieldProps(passwordRef)}
        />
        <PasswordField
          isNew
          label={t('auth.newPassword')}
          {...form.getFieldProps('password')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        {needsBirthYear && (
          <BirthYearField
            {...form.getFieldProps('birthYear')}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        )}
        <ResendCodeButton write={requestReset} input={email} />
      </ScrollContent>
    </Screen>
  );
}
