import {randomUUID} from 'node:crypto';
import {renderArtwork} from '../../dev/clinic/artwork';
import type {ClinicAccount} from '../../dev/clinic/clinicAccount';
import {
  openThread,
  sendClinicMessage,
  sendMessage,
  type MessageRequest,
} from '../../src/api/generated';
import type {TestPatient} from './patients';
import type {Phone} from './Phone';

type MessageContent = Omit<MessageRequest, 'clientMessageId'>;

/** Opens the thread of `patient` and `clinic`, where both sides then write through the API. */
export async function openTestThread(
  patient: TestPatient,
  clinic: ClinicAccount,
) {
  const {data: thread} = await openThread({
    client: patient.client,
    body: {clinicId: clinic.clinicId},
  });
  const buildRequest = (content: MessageContent) => ({
    path: {id: thread.id},
    body: {clientMessageId: randomUUID(), ...content},
  });
  return {
    id: thread.id,
    sendAsPatient: (content: MessageContent) =>
      sendMessage({client: patient.client, ...buildRequest(content)}),
    sendAsClinic: (content: MessageContent) =>
      sendClinicMessage({client: clinic.client, ...buildRequest(content)}),
  };
}

export async function attachPhoto(
  phone: Phone,
  {
    buttonName = 'Attach a photo',
    content,
  }: {buttonName?: string; content?: Buffer} = {},
) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(buttonName).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: content ?? (await renderArtwork('records/posture-before')),
  });
}

/** The `ftyp` box that starts a HEIC file. */
export const HEIC_CONTENT = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
