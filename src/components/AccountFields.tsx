import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Cake from 'lucide-react-native/icons/cake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sex} from '../api/generated';
import {ChoiceField} from './ChoiceField';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

type Props = Omit<TextFieldProps, 'label'> & {label?: string};

const SEXES: Sex[] = ['f', 'm', 'other', 'unspecified'];

export function EmailField(props: Props) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({
  isNew = false,
  ...props
}: Props & {isNew?: boolean}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      icon={Lock}
      hint={isNew ? t('auth.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          size={20}
          color="textMuted"
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField(props: Props) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.code')}
      icon={KeyRound}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function NameField(props: Props) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.name')}
      hint={t('auth.nameHint')}
      icon={UserRound}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function BirthYearField(props: Props) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.birthYear')}
      placeholder={t('auth.birthYearPlaceholder')}
      icon={Cake}
      inputMode="numeric"
      autoComplete="birthdate-year"
      {...props}
    />
  );
}

export function SexField(props: {
  value: Sex | null;
  error?: string;
  onChange(sex: Sex): void;
}) {
  const {t} = useTranslation();
  const options = SEXES.map(value => ({
    value,
    label: t(`auth.sexes.${value}`),
  }));
  return <ChoiceField label={t('auth.sex')} options={options} {...props} />;
}
