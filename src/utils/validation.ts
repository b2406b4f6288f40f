import {i18n} from '../i18n';
import {getToday, JAPAN_TIME_ZONE} from './dates';

/** The message to show under a field, or undefined when its value is valid. */
export type ValidationMessage = string | undefined;

const MIN_BIRTH_YEAR = 1900;
const MAX_NAME_LENGTH = 100;

/** Counts code points of the trimmed text, as the server does. An emoji is two UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().replaceAll('\r\n', '\n')).length;
}

export function normalizeEmail(email: string): string {
  return email.normalize('NFKC').trim().toLowerCase();
}

export function normalizeDigits(digits: string): string {
  return digits.normalize('NFKC').replace(/\s/g, '');
}

export function validateLength(text: string, max: number): ValidationMessage {
  return countCharacters(text) > max
    ? i18n.t('errors.tooLong', {max})
    : undefined;
}

export function validateEmail(email: string): ValidationMessage {
  const address = normalizeEmail(email);
  const [localPart = ''] = address.split('@');
  // A Japanese keyboard types ー for a hyphen, which NFKC does not convert.
  if (/[^ -~]/.test(localPart)) {
    return i18n.t('auth.validation.emailWidth');
  }
  const isValid = /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(address);
  return isValid ? undefined : i18n.t('auth.validation.email');
}

export function validatePassword(password: string): ValidationMessage {
  return password ? undefined : i18n.t('auth.validation.password');
}

export function validateNewPassword(password: string): ValidationMessage {
  const {length} = Array.from(password.normalize('NFKC'));
  return length >= 8 && length <= 128
    ? undefined
    : i18n.t('auth.validation.newPassword');
}

export function validateName(name: string): ValidationMessage {
  return name.trim()
    ? validateLength(name, MAX_NAME_LENGTH)
    : i18n.t('auth.validation.name');
}

export function validateBirthYear(birthYear: string): ValidationMessage {
  const digits = normalizeDigits(birthYear);
  const currentYear = getToday(JAPAN_TIME_ZONE).slice(0, 4);
  const isValid =
    /^\d{4}$/.test(digits) &&
    Number(digits) >= MIN_BIRTH_YEAR &&
    digits <= currentYear;
  return isValid ? undefined : i18n.t('auth.validation.birthYear');
}

export function validateCode(code: string): ValidationMessage {
  return /^\d{6}$/.test(normalizeDigits(code))
    ? undefined
    : i18n.t('auth.validation.code');
}
