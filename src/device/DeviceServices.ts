import type {ComponentType} from 'react';

/** The phone features that the app uses. The entry point passes them to `App`. */
export type DeviceServices = {
  keychain: Keychain;
  location: LocationService;
  files: FileStorage;
  photoPicker: PhotoPicker;
  clipboard: Clipboard;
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
  copyFile(sourceUri: string, path: string): Promise<void>;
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

/** The picker is open while it is mounted. Dates have the form YYYY-MM-DD. */
export type DatePickerProps = {
  label: string;
  value: string;
  maximumDate: string;
  onSelect(date: string): void;
  onDismiss(): void;
};
