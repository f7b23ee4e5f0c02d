import { extensionFor } from '@dayfarer/core/files';
import { idSchema, KINDS, type Attachment } from '@dayfarer/core/records';
import { z } from 'zod';
import { parseStored, within, writeJson, type KeyValueStorage } from '@/shared/services';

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

/** What the device notes about a file until a pull has confirmed that the server holds it. */
export type Upload = z.output<typeof uploadSchema>;

/** Undefined unless `value` has every field of an attachment. */
export function parseUploadRecord(value: unknown): Upload['record'] | undefined {
  return uploadSchema.shape.record.safeParse(value).data;
}

export type FileFacts = Pick<Attachment, 'id' | 'tripId' | 'fileName' | 'mime' | 'sizeBytes'>;

/** Within the account's folder. It holds the size, so that replaced content is fetched anew. */
export function localPathOf(file: FileFacts): string {
  return `${file.tripId}_${file.id}_${file.sizeBytes}.${extensionFor(file.mime)}`;
}

/** Each note has a key of its own, so two tabs never overwrite each other's. */
export class UploadNotes {
  private readonly storage: KeyValueStorage;

  constructor(unsent: KeyValueStorage) {
    this.storage = within(unsent, 'uploads/');
  }

  async readAll(): Promise<Map<string, Upload>> {
    const texts = await this.storage.getMany(await this.storage.keys());
    const uploads = texts.flatMap((text) => parseStored(text, uploadSchema) ?? []);
    return new Map(uploads.map((upload) => [upload.localPath, upload]));
  }

  write(upload: Upload): Promise<void> {
    return writeJson(this.storage, upload.localPath, upload);
  }

  remove(localPaths: readonly string[]): Promise<void> {
    return this.storage.removeMany(localPaths);
  }
}
