import {getErrorCode, isUnreachableError} from '../api/errors';
import {i18n} from '../i18n';
import {en} from '../i18n/messages/errors';

function isTranslatedCode(
  code: string | undefined,
): code is keyof typeof en.codes {
  return code !== undefined && code in en.codes;
}

/** Words `error` by its code. The server's `message` is for developers and is never shown. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  if (isTranslatedCode(code)) {
    return i18n.t(`errors.codes.${code}`);
  }
  return i18n.t(
    isUnreachableError(error) ? 'errors.unreachable' : 'errors.unexpected',
  );
}
