export type PushListener = (message: { refId: string }) => void;

export interface PushGateway {
  /** Asks for permission if necessary. Returns the device token, or null when it is denied. */
  register(): Promise<string | null>;
  /** Reports each push that the user taps, including the one that started the app. */
  onReceive(listener: PushListener): () => void;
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
  /** Asks for permission if necessary. Null means denied; a rejection means no position. */
  requestPosition(): Promise<Coordinates | null>;
}

/** Everything that differs between production, development and tests. An entry point passes it in. */
export interface AppServices {
  apiUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  fileGateway: FileGateway;
  locationGateway: LocationGateway;
  pushGateway: PushGateway;
  tokenStorage: TokenStorage;
}
