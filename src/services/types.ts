import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
  /** Checks the connection now, and notifies the listeners of a change. */
  refresh(): void;
}

export interface HapticsService {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
  /** How a string `content` is encoded. Defaults to `utf8`. */
  encoding?: 'utf8' | 'base64';
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile(file: SharedFile): Promise<void>;
}

/** Each function rejects when no app on the device can handle the request. */
export interface LinkingService {
  openUrl(url: string): Promise<void>;
  dialPhone(phone: string): Promise<void>;
}

/** A local JPEG of at most 1 MB. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export type PickImageResult =
  { status: 'picked'; image: PickedImage } | { status: 'cancelled' } | { status: 'failed' };

export interface ImageService {
  /** Opens the system's photo picker, which needs no permission. */
  pickImage(): Promise<PickImageResult>;
  /** Converts the image at the local `uri`, such as a photo from `PhotoCamera`. */
  compressImage(uri: string): Promise<PickImageResult>;
}

interface UploadRequest {
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  fileUri: string;
  fields: Record<string, string>;
  signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress(fraction: number): void;
}

interface UploadResponse {
  status: number;
  body: string;
}

export interface UploadService {
  /** Sends a multipart request with one JPEG part named `file`. Rejects if no response arrives. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}

export type LocationResult =
  | { status: 'located'; lat: number; lng: number }
  | { status: 'denied' }
  | { status: 'imprecise' }
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for permission if needed, then reads the position once. */
  getCurrentPosition(): Promise<LocationResult>;
}

export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  /** Rejects if `ciphertext` was altered or was encrypted with another key. */
  decrypt(ciphertext: string): Promise<string>;
  destroyKey(): Promise<void>;
}

export interface LocalNotification {
  id: string;
  at: Date;
  title: string;
  body: string;
  /** A `ScreenTarget`, opened when the notification is tapped. */
  data: Record<string, unknown>;
}

export interface NotificationService extends Permission {
  /** Calls `listener` with the data of each tapped notification, and of one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): Unsubscribe;
  /** Makes `notifications` the complete set of scheduled local notifications. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAll(): Promise<void>;
}

export interface PushTokenService {
  /** Resolves to null when the device cannot receive pushes. */
  getPushToken(): Promise<string | null>;
}

export interface DeviceService {
  openSettings(): Promise<void>;
  /** Deletes cached images, picked photos and shared files. */
  clearCachedFiles(): Promise<void>;
}

export interface QrScannerProps {
  /** Called for every camera frame that holds a QR code, so it can repeat the same text. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface PhotoCameraHandle {
  /** Resolves to the local URI of a full-size photo. Requires `onReady` to have been called. */
  takePhoto(): Promise<string>;
}

/** The back camera's preview. Requires the `camera` permission. */
export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  onReady: () => void;
  /** Called when the camera cannot start, such as while another app holds it. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A modal picker that is open while it is mounted. Times are `HH:mm`. */
export interface TimePickerProps {
  title: string;
  value: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}

/** The capabilities that both the phone app and the staff console use. */
export interface Services {
  secureStorage: KeyValueStorage;
  network: NetworkService;
  haptics: HapticsService;
  clipboard: ClipboardService;
  share: ShareService;
  linking: LinkingService;
  images: ImageService;
  uploads: UploadService;
}

/** The capabilities of the phone app. */
export interface PhoneServices extends Services {
  cipher: Cipher;
  device: DeviceService;
  location: LocationService;
  camera: Permission;
  notifications: NotificationService;
  pushToken: PushTokenService;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export interface KeyboardService {
  /**
   * Calls `listener` for each press of the physical key `code`, such as `KeyA`. It ignores
   * auto-repeat, typing in a field, and presses while a dialog is open.
   */
  subscribe(code: string, listener: () => void): Unsubscribe;
  /** Makes Space press the focused checkbox, radio button or switch. */
  enableSpaceOnChoices(): Unsubscribe;
}

export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number;
}

export interface DocumentService {
  /** Resolves to null if the user cancels. */
  pickCsvFile(): Promise<PickedDocument | null>;
}

/** The capabilities of the staff console. */
export interface ConsoleServices extends Services {
  keyboard: KeyboardService;
  documents: DocumentService;
}
