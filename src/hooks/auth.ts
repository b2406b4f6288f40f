import {
  confirmPasswordReset,
  logIn,
  requestPasswordReset,
  signUp,
  type LoginRequest,
  type ResetConfirmRequest,
  type SignUpRequest,
} from '../api/generated';
import {useAccount} from '../context/AccountContext';
import {useWrite} from './useWrite';

export function useSignIn() {
  const account = useAccount();
  return useWrite(async (body: LoginRequest) => {
    const {data} = await logIn({client: account.client, body});
    await account.signIn(data);
  });
}

export function useSignUp() {
  const account = useAccount();
  return useWrite(async (body: SignUpRequest) => {
    const {data} = await signUp({client: account.client, body});
    await account.signIn(data);
  });
}

export function useRequestPasswordReset() {
  const {client} = useAccount();
  return useWrite((email: string) =>
    requestPasswordReset({client, body: {email}}),
  );
}

export function useConfirmPasswordReset() {
  const {client} = useAccount();
  return useWrite((body: ResetConfirmRequest) =>
    confirmPasswordReset({client, body}),
  );
}
