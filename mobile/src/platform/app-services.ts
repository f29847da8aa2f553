import type { ComponentType } from 'react';

export type PushListener = (message: { refId: string }) => void;

/** A push in the system's notification tray. */
export interface PresentedPush {
  id: string;
  body: string;
  /** Null for a push that Android presented while the app was in the background. */
  refId: string | null;
}

export interface PushGateway {
  /** Requests the permission if necessary. Returns the device token, or null when it is denied. */
  register(): Promise<string | null>;
  /** Reports each push that the user taps, starting with the last one that no listener received. */
  onReceive(listener: PushListener): () => void;
  /** Sets the number on the app icon. */
  setBadgeCount(count: number): void;
  listPresentedPushes(): Promise<PresentedPush[]>;
  dismissPush(id: string): Promise<void>;
}

export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DownloadedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileGateway {
  /** Opens the share sheet on a phone, and saves the file in a browser. */
  shareFile(file: DownloadedFile): Promise<void>;
  /** Opens the print dialog on a phone, and the PDF viewer in a browser. */
  printFile(file: DownloadedFile): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationGateway {
  /** True until the user has answered the system's permission dialog. */
  isPermissionUndetermined(): Promise<boolean>;
  /** Requests the permission if necessary. Null means denied; a rejection means no position. */
  requestPosition(): Promise<Coordinates | null>;
}

export type PhotoSource = 'camera' | 'library';

/** `uris` are temporary JPEG or PNG files. */
export type PickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' | 'denied' | 'unreadable' };

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface PhotoGateway {
  /** Requests the camera permission if necessary. Some pickers do not enforce `maxCount`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult>;
  /** Returns, once, the temporary URIs of a pick during which Android destroyed the activity. */
  recoverPhotos(): Promise<string[]>;
  /** Makes a copy that survives a restart. */
  storePhoto(fileName: string, temporaryUri: string): Promise<void>;
  /** The URI is valid only while the app runs. */
  findPhotoUri(fileName: string): Promise<string | null>;
  deletePhoto(fileName: string): Promise<void>;
  /** Posts the multipart field `file`. Rejects when no response arrives. */
  uploadPhoto(fileName: string, request: UploadRequest): Promise<UploadResponse>;
}

export interface PickedDocument {
  name: string;
  /** A temporary copy of the file. */
  uri: string;
  /** In bytes. */
  size?: number;
}

export interface DocumentGateway {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Posts the multipart field `file`. Rejects when no response arrives. */
  uploadDocument(uri: string, request: UploadRequest): Promise<UploadResponse>;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Is called repeatedly while a barcode is visible. */
  onScan: (text: string) => void;
  /** Is called when the camera cannot start. */
  onError: () => void;
}

export interface ScannerGateway {
  /** Requests the camera permission if necessary. False means denied. */
  requestPermission(): Promise<boolean>;
  /** The camera preview, which fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

/** Everything that differs between production, development and tests. An entry point passes it in. */
export interface AppServices {
  apiUrl: string;
  /** `major.minor.patch`, sent as the `App-Version` header. */
  appVersion: string;
  /** A stored query cache with another version is discarded. */
  cacheVersion: string;
  documentGateway: DocumentGateway;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  fileGateway: FileGateway;
  locationGateway: LocationGateway;
  photoGateway: PhotoGateway;
  pushGateway: PushGateway;
  /** Null in a browser. */
  scannerGateway: ScannerGateway | null;
  tokenStorage: TokenStorage;
}
