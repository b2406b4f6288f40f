import {buildClinic} from './factories';

export function buildMedia(id = 'media-1') {
  const url = `http://localhost/media/${id}`;
  const thumbnailUrl = `${url}?variant=thumbnail`;
  return {id, url, thumbnailUrl, width: 600, height: 800};
}

export function buildMessage({sequence = 1, ...overrides} = {}) {
  return {
    id: `message-${sequence}`,
    threadId: 'thread-1',
    sequence,
    clientMessageId: `client-${sequence}`,
    senderRole: 'clinic',
    text: `Reply ${sequence}`,
    imageUrl: null,
    media: null,
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildThread({clinic = buildClinic(), ...overrides} = {}) {
  return {
    id: 'thread-1',
    userId: 'user-1',
    clinicId: clinic.id,
    clinic,
    lastMessage: buildMessage(),
    clinicReadSequence: 0,
    unreadCount: 0,
    ...overrides,
  };
}

export function buildPickedPhoto(overrides = {}) {
  return {
    uri: 'file:///picker/photo.jpg',
    mimeType: 'image/jpeg',
    byteCount: 200_000,
    width: 600,
    height: 800,
    ...overrides,
  };
}
