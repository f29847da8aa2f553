/** Holds the bytes of media files. An abstract class, so that it is an injection token. */
export abstract class MediaStorage {
  /** Atomic: a reader never sees a partial file. */
  abstract writeFile(key: string, content: Buffer): Promise<void>;
  /** Returns undefined for an absent `key`. */
  abstract readFile(key: string): Promise<Buffer | undefined>;
  /** Ignores an absent `key`. */
  abstract deleteFile(key: string): Promise<void>;
  /** Rejects if the store is absent or denies access. Writes nothing. */
  abstract checkAccess(): Promise<void>;
}
