import type {RefObject} from 'react';
import type {TextInput} from 'react-native';

/** Props that make the return key move to `nextField` and keep the keyboard open. */
export function buildNextFieldProps(nextField: RefObject<TextInput | null>) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextField.current?.focus(),
  } as const;
}
