import {useState} from 'react';
import {
  getErrorCode,
  getInvalidFieldNames,
  type ErrorCode,
} from '../api/errors';
import {i18n} from '../i18n';
import {getErrorMessage} from '../utils/errorMessages';
import {hideToast} from '../utils/toasts';
import type {ValidationMessage} from '../utils/validation';

export type FieldErrors<Values> = Partial<
  Record<keyof Values, ValidationMessage>
>;

type Options<Values> = {
  initialValues: Values;
  validateValues(values: Values): FieldErrors<Values>;
  /** The field under which to show each server error that names no field itself. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, keyof Values & string>>;
};

export function useForm<Values extends object>({
  initialValues,
  validateValues,
  fieldsByErrorCode = {},
}: Options<Values>) {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<FieldErrors<Values>>({});
  const [rejectionCount, setRejectionCount] = useState(0);

  function setValue<Name extends keyof Values>(
    name: Name,
    value: Values[Name],
  ): void {
    // The Retry of a failed submission would send the values from before this edit.
    hideToast();
    setValues(previous => ({...previous, [name]: value}));
    setErrors(previous => ({...previous, [name]: undefined}));
  }

  function getFieldProps<Name extends keyof Values>(name: Name) {
    return {
      value: values[name],
      error: errors[name],
      onChange: (value: Values[Name]) => setValue(name, value),
    };
  }

  function showErrors(newErrors: FieldErrors<Values>): boolean {
    const hasErrors = Object.values(newErrors).some(Boolean);
    setErrors(newErrors);
    if (hasErrors) {
      setRejectionCount(count => count + 1);
    }
    return hasErrors;
  }

  /** Shows the errors of the current values. Returns true when there are none. */
  function validateForm(): boolean {
    return !showErrors(validateValues(values));
  }

  /** Shows a server error under its fields. Returns false when it concerns none of them. */
  function showServerError(error: unknown): boolean {
    const code = getErrorCode(error);
    const mappedName = code && fieldsByErrorCode[code];
    const names = mappedName ? [mappedName] : getInvalidFieldNames(error);
    const message =
      code === 'invalid_request'
        ? i18n.t('errors.invalidField')
        : getErrorMessage(error);
    const entries = names
      .filter(name => name in values)
      .map(name => [name, message]);
    return showErrors(Object.fromEntries(entries));
  }

  const isEdited = JSON.stringify(values) !== JSON.stringify(initialValues);

  return {
    values,
    isEdited,
    rejectionCount,
    getFieldProps,
    validateForm,
    showServerError,
  };
}
