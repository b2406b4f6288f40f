import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {EmailField, PasswordField} from '../../components/AccountFields';
import {Button} from '../../components/Button';
import {Column} from '../../components/Layout';
import {TextButton} from '../../components/TextButton';
import {useSignIn} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import {buildNextFieldProps} from '../../utils/fieldFocus';
import {
  normalizeEmail,
  validateEmail,
  validatePassword,
} from '../../utils/validation';

export function SignInForm({
  onForgotPassword,
}: {
  onForgotPassword(email: string): void;
}) {
  const {t} = useTranslation();
  const signIn = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {email: '', password: ''},
    validateValues: ({email, password}) => ({
      email: validateEmail(email),
      password: validatePassword(password),
    }),
    fieldsByErrorCode: {invalid_credentials: 'password'},
  });

  function submitForm() {
    if (form.validateForm()) {
      const {email, password} = form.values;
      signIn.submit(
        {email: normalizeEmail(email), password},
        {onError: form.showServerError},
      );
    }
  }

  return (
    <Column gap={20}>
      <Column gap={12}>
        <EmailField
          {...form.getFieldProps('email')}
          {...buildNextFieldProps(passwordRef)}
        />
        <PasswordField
          {...form.getFieldProps('password')}
          ref={passwordRef}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          labelAction={
            <TextButton
              label={t('auth.forgotPassword')}
              onPress={() => onForgotPassword(form.values.email)}
              style={styles.labelAction}
            />
          }
        />
      </Column>
      <Button
        requiresConnection
        label={t('auth.signIn')}
        isPending={signIn.isPending}
        onPress={submitForm}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the label row without adding to its height.
  labelAction: {flexShrink: 1, marginVertical: -12},
});
