import type {AccountScope} from '../account/AccountScope';
import {
  cancelEmailChange,
  changePassword,
  requestEmailChange,
  resendVerificationCode,
  updateUser,
  verifyEmail,
  type EmailChangeRequest,
  type PasswordChangeRequest,
  type UserRead,
  type UserUpdate,
} from '../api/generated';
import {useAccount, useUser} from '../context/AccountContext';
import {useWrite} from './useWrite';

export const PROFILE_KEY = ['profile'];

/** For screens that a guest cannot open. */
export function useSignedInUser(): UserRead {
  const user = useUser();
  if (!user) {
    throw new Error('useSignedInUser was called without a signed-in user');
  }
  return user;
}

async function saveChangedUser(
  {credentials, queryClient}: AccountScope,
  request: Promise<{data: UserRead}>,
): Promise<void> {
  const {data} = await request;
  // A sync that started before this write would save the previous user.
  await queryClient.cancelQueries({queryKey: PROFILE_KEY});
  await credentials.saveUser(data);
}

export function useUpdateProfile() {
  const account = useAccount();
  return useWrite((body: UserUpdate) =>
    saveChangedUser(account, updateUser({client: account.client, body})),
  );
}

export function useRequestEmailChange() {
  const account = useAccount();
  return useWrite((body: EmailChangeRequest) =>
    saveChangedUser(
      account,
      requestEmailChange({client: account.client, body}),
    ),
  );
}

export function useCancelEmailChange() {
  const account = useAccount();
  return useWrite(() =>
    saveChangedUser(account, cancelEmailChange({client: account.client})),
  );
}

export function useVerifyEmail() {
  const account = useAccount();
  return useWrite((verificationCode: string) =>
    saveChangedUser(
      account,
      verifyEmail({client: account.client, body: {verificationCode}}),
    ),
  );
}

export function useResendVerificationCode() {
  const {client} = useAccount();
  return useWrite(() => resendVerificationCode({client}));
}

export function useChangePassword() {
  const {client} = useAccount();
  return useWrite((body: PasswordChangeRequest) =>
    changePassword({client, body}),
  );
}
