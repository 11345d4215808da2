import type { FileImport } from '@/domain/imports/files';
import type { DeviceProvider, Provider } from '@/domain/imports/providers';

/** Ties a provider's id to the record that it became. */
export interface ImportKey {
  userId: string;
  provider: Provider;
  externalId: string;
  /** The provider, or for a file its format. */
  origin: string;
  recordId: string;
  /** The record's `seq` when an import last wrote it. Any other means that she has edited or deleted it since. */
  seq: number;
  /** Of what was sent, so that an exact repeat is known without reading the record. */
  digest: string;
  /** Set when the record gave way to an overlapping workout. Unlike one that she deleted, it may come back. */
  displaced: 0 | 1;
}

export interface ImportTables {
  importKey: ImportKey;
  fileImport: FileImport & { userId: string };
  /** What a file did to a record, for Undo. There is no value before for one that it added. */
  importChange: {
    fileImportId: string;
    recordId: string;
    userId: string;
    seq: number;
    valueBefore: string | null;
    digestBefore: string | null;
  };
  deviceLink: {
    id: string;
    userId: string;
    provider: DeviceProvider;
    /** Null once it is unlinked. */
    keyHash: string | null;
    lastSyncAt: string | null;
    problem: string | null;
  };
}
