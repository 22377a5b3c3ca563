import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

export abstract class MediaStorage {
  /** Resolves once the file is durable. A reader never sees a partial file. */
  abstract writeFile(key: string, content: Buffer): Promise<void>;

  abstract readFile(key: string): Promise<Buffer>;

  /** Rejects, without returning a stream, when the file is missing. */
  abstract openStream(key: string, range?: ByteRange): Promise<Readable>;

  /** Succeeds when the file is missing. */
  abstract deleteFile(key: string): Promise<void>;

  abstract checkAccess(): Promise<void>;
}
