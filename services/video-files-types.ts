import type { Transfer } from './transfer';

/** Something that a player can open. Call `release` once it has closed. */
export interface VideoSource {
  uri: string;
  release?(): void;
}

/** One user's downloaded videos, by name. A download that did not finish is never listed. */
export interface VideoFiles {
  list(): Promise<string[]>;
  download(video: { name: string; url: string; bytes: number }, transfer: Transfer): Promise<void>;
  open(name: string): Promise<VideoSource | undefined>;
  remove(names: readonly string[]): Promise<void>;
}
