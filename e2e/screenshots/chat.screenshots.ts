import {attachPhoto, HEIC_CONTENT, openTestThread} from '../support/chat';
import {publishTestClinic} from '../support/clinics';
import {
  LONG_CLINIC_NAME,
  TEXTS,
  writeConversation,
  writeOlderThreads,
} from './chatData';
import {failRequests, stallRequests, test} from './fixtures';

const THREADS_URL = /\/threads(\?|$)/;
const MESSAGES_URL = /\/messages(\?|$)/;
const UPLOAD_URL = /\/media$/;

async function openChatList(phone, patient, t) {
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.Chat'));
}

function getConversation(phone, clinic) {
  return phone.getButton(new RegExp(`^${clinic.name}`));
}

/** Makes the app send over HTTP, where a test can stall or fail the request. */
function blockSocket(page) {
  return page.routeWebSocket(/socket\.io/, socket => socket.close());
}

/** Resolves to the unanswered route of the next message that the app sends. */
function holdNextSend(page) {
  return new Promise(resolve => page.route(/\/messages$/, resolve));
}

test('list, conversation and photo viewer, online and offline', async ({
  stack,
  phone,
  context,
  patient,
  demoClinics: [aoba, ...otherClinics],
  language,
  t,
  captureScreen,
}) => {
  const photoLabel = t('chat.photoFrom', {senderName: t('chat.you')});
  await writeOlderThreads(stack, patient, otherClinics);
  await writeConversation(stack, patient, aoba);
  await openChatList(phone, patient, t);
  await captureScreen('chat-list', getConversation(phone, aoba));
  await getConversation(phone, aoba).click();
  await captureScreen('chat-thread', phone.getText(TEXTS[language].answer));
  await phone.getButton(photoLabel).click();
  await captureScreen('chat-photo-viewer', phone.getButton(t('common.close')));
  await phone.page.mouse.dblclick(195, 300, {delay: 50});
  await captureScreen('chat-photo-zoomed', phone.getButton(t('common.close')));
  await phone.getButton(t('common.close')).click();
  await context.setOffline(true);
  await captureScreen(
    'chat-thread-offline',
    phone.getText(t('common.offline')),
  );
  await phone.getButton(t('common.back')).click();
  await captureScreen('chat-list-offline', getConversation(phone, aoba));
});

test('guest', async ({phone, t, captureScreen}) => {
  await phone.launchApp();
  await phone.getButton(t('auth.lookAround')).click();
  await phone.openTab(t('common.tabs.Chat'));
  await captureScreen(
    'chat-list-guest',
    phone.getText(t('chat.list.guestTitle')),
  );
});

test('first message with a photo', async ({
  phone,
  page,
  patient,
  demoClinics: [aoba],
  language,
  t,
  captureScreen,
}) => {
  await openChatList(phone, patient, t);
  await captureScreen(
    'chat-list-empty',
    phone.getText(t('chat.list.emptyTitle')),
  );
  await phone.getButton(t('common.findClinic')).click();
  await phone.openClinic(aoba.name);
  await phone.getButton(t('clinic.ask')).click();
  await captureScreen('chat-thread-new', phone.getText(t('chat.intro.title')));
  await attachPhoto(phone, {buttonName: t('chat.composer.attachPhoto')});
  await phone
    .getField(t('chat.composer.message'))
    .fill(TEXTS[language].symptom);
  await captureScreen(
    'chat-photo-preview',
    phone.getButton(t('chat.composer.removePhoto')),
  );
  await stallRequests(page, UPLOAD_URL);
  await phone.getButton(t('chat.composer.send')).click();
  await captureScreen(
    'chat-photo-upload',
    phone.getControl('progressbar', t('chat.uploading')),
  );
});

test('sending and failed', async ({
  stack,
  phone,
  page,
  patient,
  demoClinics: [aoba],
  language,
  t,
  captureScreen,
}) => {
  await writeConversation(stack, patient, aoba);
  await blockSocket(page);
  await openChatList(phone, patient, t);
  await getConversation(phone, aoba).click();
  await phone.getText(TEXTS[language].answer).waitFor();
  const firstSend = holdNextSend(page);
  await phone
    .getField(t('chat.composer.message'))
    .fill(TEXTS[language].followUp);
  await phone.getButton(t('chat.composer.send')).click();
  await captureScreen(
    'chat-thread-sending',
    phone.getText(t('chat.statuses.sending')),
  );
  await (await firstSend).abort();
  await captureScreen(
    'chat-thread-failed',
    phone.getText(t('chat.statuses.failed')),
  );
  const secondSend = holdNextSend(page);
  await phone.getButton(t('chat.retryMessage')).click();
  await phone.getButton(t('common.back')).click();
  await (await secondSend).abort();
  await captureScreen('chat-list-failed', phone.getText(t('chat.textNotSent')));
  await getConversation(phone, aoba).click();
  await phone.getButton(t('chat.delete')).click();
  await captureScreen(
    'chat-delete-sheet',
    phone.getText(t('chat.deletion.title')),
  );
});

test('refused photo', async ({
  stack,
  phone,
  patient,
  demoClinics: [aoba],
  t,
  captureScreen,
}) => {
  await writeConversation(stack, patient, aoba);
  await openChatList(phone, patient, t);
  await getConversation(phone, aoba).click();
  await attachPhoto(phone, {
    buttonName: t('chat.composer.attachPhoto'),
    content: HEIC_CONTENT,
  });
  await phone.getButton(t('chat.composer.send')).click();
  await captureScreen(
    'chat-photo-refused',
    phone.getText(t('chat.statuses.failed')),
  );
});

test('long clinic name and 2,000 characters', async ({
  stack,
  phone,
  patient,
  language,
  t,
  captureScreen,
}) => {
  const clinic = await publishTestClinic(stack, {name: LONG_CLINIC_NAME});
  const thread = await openTestThread(patient, clinic);
  const longText = TEXTS[language].symptom.repeat(100);
  await thread.sendAsClinic({text: longText.slice(0, 2000)});
  await openChatList(phone, patient, t);
  await captureScreen('chat-list-long', getConversation(phone, clinic));
  await getConversation(phone, clinic).click();
  await captureScreen('chat-thread-long', phone.page.getByRole('article'));
  await phone
    .getField(t('chat.composer.message'))
    .fill(longText.slice(0, 2010));
  await captureScreen('chat-composer-too-long', phone.getText(/\/2000$/));
});

for (const [state, interceptRequests, getExpectedElement] of [
  [
    'loading',
    stallRequests,
    (phone, t) => phone.getControl('progressbar', t('common.loading')),
  ],
  ['error', failRequests, (phone, t) => phone.getText(t('common.loadFailed'))],
]) {
  test(`list ${state}`, async ({phone, page, patient, t, captureScreen}) => {
    await interceptRequests(page, THREADS_URL);
    await openChatList(phone, patient, t);
    await captureScreen(`chat-list-${state}`, getExpectedElement(phone, t));
  });

  test(`thread ${state}`, async ({
    stack,
    phone,
    page,
    patient,
    demoClinics: [aoba],
    t,
    captureScreen,
  }) => {
    await writeConversation(stack, patient, aoba);
    await interceptRequests(page, MESSAGES_URL);
    await openChatList(phone, patient, t);
    await getConversation(phone, aoba).click();
    await captureScreen(`chat-thread-${state}`, getExpectedElement(phone, t));
  });
}
