import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files under slash-separated keys. A key's extension decides the type that it is served with. */
export interface MediaStore {
  /** Readers never see a partly written file. */
  writeFile(key: string, content: Buffer | Readable): Promise<void>;
  /** Resolves to null when no file has this key. */
  getSize(key: string): Promise<number | null>;
  openReadStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Deletes the file with this key, or every file below it. A missing key is not an error. */
  deleteRecursively(key: string): Promise<void>;
}

/** Returns the key prefix of a learner's files. Deleting the account deletes all files below it. */
export function getAccountMediaPrefix(userId: string): string {
  return `users/${userId}`;
}
