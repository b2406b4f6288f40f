import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import type {Write} from '../../hooks/useWrite';
import {showToast} from '../../utils/toasts';

type Props<Input> = {
  /** The write that mails a new code. */
  write: Write<Input>;
  input: Input;
};

export function ResendCodeButton<Input>({write, input}: Props<Input>) {
  const {t} = useTranslation();

  function requestNewCode() {
    write.submit(input, {
      onSuccess: () =>
        showToast({type: 'success', title: t('auth.reset.resent')}),
    });
  }

  return (
    <Button
      compact
      requiresConnection
      variant="secondary"
      icon={RotateCw}
      label={t('auth.reset.resend')}
      isPending={write.isPending}
      onPress={requestNewCode}
    />
  );
}
