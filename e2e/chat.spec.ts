import {answerMessages} from '../dev/clinic/answerMessages';
import {listClinicThreads} from '../src/api/generated';
import {attachPhoto, HEIC_CONTENT, openTestThread} from './support/chat';
import {test as base, expect} from './support/fixtures';

const test = base.extend({
  /** The socket of the stand-in records system, which reads and answers each message. */
  clinicSocket: async ({clinic}, provideFixture) => {
    const socket = answerMessages(clinic, 'en');
    await receiveEvent(socket, 'connect');
    await provideFixture(socket);
    socket.close();
  },
});

function receiveEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

async function openChat(phone, clinic) {
  await phone.openClinic(clinic.name);
  await phone.getButton('Ask a question').click();
}

async function openChatFromList(phone, clinic) {
  await phone.openTab('Chat');
  await phone.getButton(new RegExp(`^${clinic.name}`)).click();
}

function getSentPhoto(phone) {
  return phone.getButton('You sent a photo').locator('img');
}

async function scrollToMessage(phone, text) {
  await expect(async () => {
    await phone.page.getByRole('article').last().scrollIntoViewIfNeeded();
    expect(await phone.getText(text).count()).toBe(1);
  }).toPass({intervals: [200]});
}

test.beforeEach(({phone, patient}) => phone.launchSignedIn(patient));

test('acceptance check 11: chat delivery', async ({
  phone,
  patient,
  clinic,
  clinicSocket,
}) => {
  const delivery = receiveEvent(clinicSocket, 'message:new');
  await openChat(phone, clinic);

  await attachPhoto(phone);
  await phone.getButton('Send').click();

  const message = await delivery;
  const image = await clinic.client.get({
    url: new URL(message.imageUrl).pathname,
  });
  const {data: threads} = await listClinicThreads({client: clinic.client});
  expect(image.headers['content-type']).toBe('image/jpeg');
  expect(threads.items[0].lastMessage).toEqual(message);
  expect(JSON.stringify(threads)).not.toContain(patient.email);
  await expect(getSentPhoto(phone)).toHaveCount(1);
});

test('the stand-in clinic reads and answers a starter question', async ({
  phone,
  clinic,
  clinicSocket,
}) => {
  const delivery = receiveEvent(clinicSocket, 'message:new');
  await openChat(phone, clinic);

  await phone.getButton('Does acupuncture hurt?').click();

  expect(await delivery).toMatchObject({text: 'Does acupuncture hurt?'});
  await expect(phone.getText('Read')).toBeVisible();
  await expect(phone.getText(/^Our needles are about as thin/)).toBeVisible();
});

test('a reply shows an unread badge until the thread is opened', async ({
  phone,
  patient,
  clinic,
}) => {
  const thread = await openTestThread(patient, clinic);
  await phone.openTab('Chat');
  await expect(phone.getText('No conversations yet')).toBeVisible();

  await thread.sendAsClinic({text: 'How is your shoulder?'});

  await expect(phone.getControl('tab', 'Chat, 1 unread')).toBeVisible();
  await phone.getButton(/1 unread.*How is your shoulder/).click();
  await expect(phone.getControl('article', /your shoulder/)).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getControl('tab', 'Chat')).toBeVisible();
});

test('unsent text and an attached photo survive a restart', async ({
  phone,
  clinic,
}) => {
  await openChat(phone, clinic);
  await phone.getField('Message').fill('It hurts here');
  await attachPhoto(phone);
  await expect(phone.getButton('Remove the photo')).toBeVisible();

  await phone.launchApp();
  await openChat(phone, clinic);
  await phone.getButton('Send').click();

  await expect(getSentPhoto(phone)).toHaveCount(1);
  await expect(phone.getControl('article', 'You: It hurts here')).toBeVisible();
});

test('a photo whose upload a restart interrupted is sent afterwards', async ({
  phone,
  clinic,
}) => {
  await phone.page.route(/\/media$/, () => {}, {times: 1});
  await openChat(phone, clinic);
  await attachPhoto(phone);
  const upload = phone.page.waitForRequest(/\/media$/);
  await phone.getButton('Send').click();
  await upload;

  await phone.launchApp();

  await openChatFromList(phone, clinic);
  await expect(getSentPhoto(phone)).toHaveCount(1);
});

test('a failed photo can be retried after a restart', async ({
  phone,
  clinic,
}) => {
  await phone.page.route(/\/media$/, route => route.abort(), {times: 1});
  await openChat(phone, clinic);
  await attachPhoto(phone);
  await phone.getButton('Send').click();
  await expect(phone.getText('Not sent')).toBeVisible();

  await phone.launchApp();
  await openChatFromList(phone, clinic);
  await phone.getButton('Retry this message').click();

  await expect(getSentPhoto(phone)).toHaveCount(1);
});

test('HEIC bytes named photo.jpg are refused without Retry', async ({
  phone,
  clinic,
}) => {
  await openChat(phone, clinic);

  await attachPhoto(phone, {content: HEIC_CONTENT});
  await phone.getButton('Send').click();

  await expect(
    phone.getText('Only JPEG and PNG photos can be sent.'),
  ).toBeVisible();
  await expect(phone.getButton(/Retry/)).toHaveCount(0);
});

test('60 replies that arrive while offline all show in order', async ({
  phone,
  patient,
  clinic,
  context,
}) => {
  const replies = Array.from({length: 60}, (_, index) => `Reply ${index + 1}`);
  const thread = await openTestThread(patient, clinic);
  await thread.sendAsPatient({text: 'Question'});
  await openChat(phone, clinic);
  await expect(phone.getText('Question')).toBeVisible();
  await context.setOffline(true);
  await expect(phone.getText('You are offline')).toBeVisible();
  for (const text of replies) {
    await thread.sendAsClinic({text});
  }
  await expect(phone.page.getByRole('article')).toHaveCount(1);

  await context.setOffline(false);

  await expect(phone.getText('Reply 60')).toBeVisible();
  await scrollToMessage(phone, 'Question');
  await expect(phone.page.getByRole('article')).toHaveText(
    ['Question', ...replies].reverse(),
  );
});

test('kana conversion continues while a reply arrives', async ({
  phone,
  patient,
  clinic,
  context,
}) => {
  const thread = await openTestThread(patient, clinic);
  const devtools = await context.newCDPSession(phone.page);
  await openChat(phone, clinic);
  await phone.getField('Message').click();
  await devtools.send('Input.imeSetComposition', {
    text: 'かたこり',
    selectionStart: 4,
    selectionEnd: 4,
  });

  await thread.sendAsClinic({text: 'How can we help?'});
  await expect(phone.getText('How can we help?')).toBeVisible();
  // This replaces the kana only if the composition is still active.
  await devtools.send('Input.insertText', {text: '肩こり'});

  await expect(phone.getField('Message')).toHaveValue('肩こり');
});
