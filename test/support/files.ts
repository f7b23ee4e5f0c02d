import { readdir } from 'node:fs/promises';
import type { TestUser } from './apiClient';
import { createIn } from './changes';

const PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

/** A blank page, padded to the size. */
export const pdfBytes = (size = 1000) => Buffer.from(PDF.padEnd(size));

export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64'
);

export const newAttachment = (trip: { id: string }, fields = {}) =>
  createIn(trip, 'attachment', {
    dayDate: '2027-04-05',
    kind: 'document',
    fileName: 'ticket.pdf',
    mime: 'application/pdf',
    sizeBytes: 1000,
    ...fields,
  });

export const contentPath = ({ tripId, id }: { tripId?: string; id: string }) =>
  `/trips/${tripId}/attachments/${id}/content`;

/** Makes an attachment and uploads its bytes. */
export async function attachFile(
  user: TestUser,
  trip: { id: string },
  fields = {},
  bytes = pdfBytes()
) {
  const attachment = newAttachment(trip, fields);
  await user.save(attachment);
  const { status } = await user.request('PUT', contentPath(attachment), bytes);
  if (status !== 204) throw new Error(`The upload got ${status}.`);
  return attachment;
}

export async function filesIn(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
