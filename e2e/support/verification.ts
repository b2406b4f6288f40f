import {verifyEmail} from '../../src/api/generated';
import type {Inbox} from './Inbox';
import type {TestPatient} from './patients';

export const VERIFICATION_SUBJECT = /Verify your e-mail|メールアドレスの確認/;

/** Also updates `patient.credentials`, so that `launchSignedIn` starts as verified. */
export async function verifyPatientEmail(patient: TestPatient, inbox: Inbox) {
  const verificationCode = await inbox.waitForCode(
    patient.email,
    VERIFICATION_SUBJECT,
  );
  const {data} = await verifyEmail({
    client: patient.client,
    body: {verificationCode},
  });
  patient.credentials.user = data;
}
