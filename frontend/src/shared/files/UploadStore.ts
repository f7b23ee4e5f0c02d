import { extensionFor } from '@dayfarer/core/files';
import { idSchema, KINDS, type Attachment } from '@dayfarer/core/records';
import { z } from 'zod';
import {
  parseStoredJson,
  createPrefixedStorage,
  writeJson,
  type KeyValueStorage,
} from '@/shared/services';

const { dayDate, kind, fileName, mime, sizeBytes, order } = KINDS.attachment.fields;

const uploadSchema = z.object({
  /** Repeats the record and its trip's name, as the file can outlast both. */
  record: z.object({
    id: idSchema,
    tripId: idSchema,
    dayDate,
    kind,
    fileName,
    mime,
    sizeBytes,
    order,
  }),
  tripName: z.string(),
  localPath: z.string(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
  /** Why it failed, in words for the user. */
  reason: z.string().optional(),
});

/** A file's local upload state, kept until a pull confirms that the server has the file. */
export type Upload = z.output<typeof uploadSchema>;

/** Undefined unless `value` has every field of an attachment. */
export function parseUploadRecord(value: unknown): Upload['record'] | undefined {
  return uploadSchema.shape.record.safeParse(value).data;
}

export type FileMetadata = Pick<Attachment, 'id' | 'tripId' | 'fileName' | 'mime' | 'sizeBytes'>;

/**
 * Relative to the account's directory. It includes the size, so replaced content is downloaded
 * again.
 */
export function getLocalPath(file: FileMetadata): string {
  return `${file.tripId}_${file.id}_${file.sizeBytes}.${extensionFor(file.mime)}`;
}

/** Each upload has its own key, so two tabs never overwrite each other's. */
export class UploadStore {
  private readonly storage: KeyValueStorage;

  constructor(unsent: KeyValueStorage) {
    this.storage = createPrefixedStorage(unsent, 'uploads/');
  }

  async readAll(): Promise<Map<string, Upload>> {
    const texts = await this.storage.getMany(await this.storage.keys());
    const uploads = texts.flatMap((text) => parseStoredJson(text, uploadSchema) ?? []);
    return new Map(uploads.map((upload) => [upload.localPath, upload]));
  }

  write(upload: Upload): Promise<void> {
    return writeJson(this.storage, upload.localPath, upload);
  }

  remove(localPaths: readonly string[]): Promise<void> {
    return this.storage.removeMany(localPaths);
  }
}
