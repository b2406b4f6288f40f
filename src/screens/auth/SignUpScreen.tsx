import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {Sex} from '../../api/generated';
import {
  BirthYearField,
  EmailField,
  NameField,
  PasswordField,
  SexField,
} from '../../components/AccountFields';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Checkbox} from '../../components/Checkbox';
import {ConsentText} from '../../components/ConsentText';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {Sheet} from '../../components/Sheet';
import {TextButton} from '../../components/TextButton';
import {useSignUp} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import {getLanguage} from '../../i18n';
import {buildNextFieldProps} from '../../utils/fieldFocus';
import {
  normalizeDigits,
  normalizeEmail,
  validateBirthYear,
  validateEmail,
  validateName,
  validateNewPassword,
} from '../../utils/validation';

const INITIAL_VALUES = {
  email: '',
  password: '',
  displayName: '',
  birthYear: '',
  sex: null as Sex | null,
  healthDataConsent: false,
};

export function SignUpScreen() {
  const {t} = useTranslation();
  const signUp = useSignUp();
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const passwordRef = useRef<TextInput>(null);
  const nameRef = useRef<TextInput>(null);
  const birthYearRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validateValues: values => ({
      email: validateEmail(values.email),
      password: validateNewPassword(values.password),
      displayName: validateName(values.displayName),
      birthYear: validateBirthYear(values.birthYear),
      sex: values.sex ? undefined : t('auth.validation.sex'),
      healthDataConsent: values.healthDataConsent
        ? undefined
        : t('auth.validation.consent'),
    }),
    fieldsByErrorCode: {email_taken: 'email'},
  });

  function submitForm() {
    const {email, password, displayName, birthYear, sex, healthDataConsent} =
      form.values;
    if (form.validateForm() && sex && healthDataConsent) {
      signUp.submit(
        {
          email: normalizeEmail(email),
          password,
          displayName,
          birthYear: Number(normalizeDigits(birthYear)),
          sex,
          healthDataConsent,
          locale: getLanguage(),
        },
        {onError: form.showServerError},
      );
    }
  }

  return (
    <Screen
      title={t('auth.createAccount')}
      footer={
        <Button
          requiresConnection
          label={t('auth.signUp')}
          isPending={signUp.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent gap={16} rejectionCount={form.rejectionCount}>
        <EmailField
          {...form.getFieldProps('email')}
          {...buildNextFieldProps(passwordRef)}
        />
        <PasswordField
          isNew
          ref={passwordRef}
          {...form.getFieldProps('password')}
          {...buildNextFieldProps(nameRef)}
        />
        <NameField
          ref={nameRef}
          {...form.getFieldProps('displayName')}
          {...buildNextFieldProps(birthYearRef)}
        />
        <BirthYearField
          ref={birthYearRef}
          returnKeyType="done"
          {...form.getFieldProps('birthYear')}
        />
        <SexField {...form.getFieldProps('sex')} />
        <Card padding={12} gap={0}>
          <Checkbox
            label={t('auth.consent.label')}
            {...form.getFieldProps('healthDataConsent')}
          />
          <Row>
            <TextButton
              icon={ShieldCheck}
              label={t('auth.consent.read')}
              onPress={() => setIsConsentVisible(true)}
            />
          </Row>
        </Card>
      </ScrollContent>
      <Sheet
        visible={isConsentVisible}
        title={t('auth.consent.title')}
        onClose={() => setIsConsentVisible(false)}
        footer={
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={() => setIsConsentVisible(false)}
          />
        }>
        <ConsentText />
      </Sheet>
      <DiscardGuard isActive={form.isEdited && !signUp.isPending} />
    </Screen>
  );
}
