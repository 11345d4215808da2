import type { Uploadable } from './upload';

export const JPEG = 'image/jpeg';

/** One user's own photos on this device, by the ids of their records. */
export interface PhotoFiles {
  /** Takes over the temporary file at `uri`. */
  adopt(id: string, uri: string): Promise<void>;
  write(id: string, bytes: ArrayBuffer): Promise<void>;
  open(id: string): Promise<{ uri: string; file: Uploadable } | undefined>;
  removeWhere(unwanted: (id: string) => boolean): Promise<void>;
}
