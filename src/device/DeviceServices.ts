import type {ComponentType} from 'react';

/** The phone features that the app uses. The entry point passes them to `App`. */
export type DeviceServices = {
  keychain: Keychain;
  location: LocationService;
  files: FileStorage;
  photoPicker: PhotoPicker;
  clipboard: Clipboard;
  notifications: NotificationService;
  DatePicker: ComponentType<DatePickerProps>;
};

export type Keychain = {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
};

export type Position = {lat: number; lng: number};

export type PositionResult =
  {status: 'granted'; position: Position} | {status: 'denied' | 'failed'};

export type LocationService = {
  /** Asks for permission when the patient has not decided yet. */
  requestPosition(): Promise<PositionResult>;
};

/** A `path` is relative to a private directory that is not backed up. */
export type FileStorage = {
  /** Returns a URI for `Image`, or null when the file does not exist. */
  findFileUri(path: string): Promise<string | null>;
  /** Returns the HTTP status. The file exists afterwards only for status 200. */
  downloadFile(request: {
    url: string;
    headers: Record<string, string>;
    path: string;
  }): Promise<number>;
  /** Takes over a temporary file, such as a picked photo. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns a multipart body that holds the file in the field `file`. */
  createUploadBody(path: string, mimeType: string): Promise<FormData>;
  /** Opens the file in the system app for `mimeType`. */
  openFile(path: string, mimeType: string): Promise<void>;
  /** Offers the file in the system share sheet. */
  shareFile(path: string, mimeType: string): Promise<void>;
};

export type PickedPhoto = {
  uri: string;
  mimeType: string;
  byteCount: number;
  width: number;
  height: number;
};

export type PhotoResult =
  | {status: 'picked'; photo: PickedPhoto}
  | {status: 'cancelled' | 'denied' | 'failed'};

export type PhotoPicker = {pickPhoto(): Promise<PhotoResult>};

export type Clipboard = {copyText(text: string): void};

/** What a notification is about: a booking by its id, or a progress report by its clinic's id. */
export type NotificationTarget = {kind: 'booking' | 'progress'; id: string};

export type LocalNotification = {
  id: string;
  timestamp: number;
  title: string;
  body: string;
  /** The name of `target.kind` in Android's notification settings. */
  channelName: string;
  target: NotificationTarget;
};

export type NotificationService = {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Returns whether it is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Returns the ids of the pending and the displayed notifications. */
  listNotificationIds(): Promise<string[]>;
  /** Rejects a `timestamp` in the past. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes `listener`. */
  setPressListener(listener: (target: NotificationTarget) => void): () => void;
};

/** The picker is open while it is mounted. Dates have the form YYYY-MM-DD. */
export type DatePickerProps = {
  label: string;
  value: string;
  maximumDate: string;
  onSelect(date: string): void;
  onDismiss(): void;
};
