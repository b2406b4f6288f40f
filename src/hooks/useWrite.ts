import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {hideToast, showWriteErrorToast} from '../utils/toasts';

type Callbacks<Result> = {
  onSuccess?(result: Result): void;
  /** Runs in place of `onSuccess` when the patient has left the screen meanwhile. */
  onSuccessAfterUnmount?(result: Result): void;
  /** Returns true when the screen shows the error itself, in place of the toast. */
  onError?(error: unknown): boolean;
};

export type Write<Input, Result = unknown> = {
  isPending: boolean;
  submit(input: Input, callbacks?: Callbacks<Result>): Promise<void>;
};

/**
 * Runs a write once at a time, and shows a toast with Retry when it fails.
 * `onSuccess` and `onError` need a mounted screen, so cache updates belong in `sendRequest`.
 */
export function useWrite<Input = void, Result = unknown>(
  sendRequest: (input: Input) => Promise<Result>,
): Write<Input, Result> {
  const {mutateAsync, isPending} = useMutation({mutationFn: sendRequest});
  const isRunning = useRef(false);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function submitInput(input: Input, callbacks: Callbacks<Result> = {}) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    // The Retry of an earlier attempt would send its outdated input.
    hideToast();
    try {
      const result = await mutateAsync(input);
      if (isMounted.current) {
        callbacks.onSuccess?.(result);
      } else {
        callbacks.onSuccessAfterUnmount?.(result);
      }
    } catch (error) {
      const isShownByScreen = isMounted.current && callbacks.onError?.(error);
      if (!isShownByScreen) {
        showWriteErrorToast(error, () => submitInput(input, callbacks));
      }
    } finally {
      isRunning.current = false;
    }
  }

  return {isPending, submit: submitInput};
}
