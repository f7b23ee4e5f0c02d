import { KIND_NAMES } from '@dayfarer/core/records';
import { z } from 'zod';
import { ApiError } from '../../common/errors';

// More than a request body can hold. It stops zod from reporting on each item of a huge array.
const MAX_SCOPES = 40_000;

const versionSchema = z.int().min(0);

/**
 * A device catches up in passes. A pass notes each scope's version as its goal, and reads, kind by
 * kind, what is newer than the version that the device had. What is written meanwhile gets a version
 * above the goal, so the next pass finds it.
 */
const cursorSchema = z.object({
  epoch: z.string(),
  /** Each scope's id, the version that the device has whole, and the goal of an unfinished pass. */
  scopes: z.array(z.tuple([z.guid(), versionSchema, versionSchema])).max(MAX_SCOPES),
  /** The last record that an unfinished pass delivered. */
  last: z
    .object({ kind: z.enum(KIND_NAMES), scopeId: z.guid(), version: versionSchema })
    .optional(),
});
export type Cursor = z.output<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    const message = 'This is not a cursor from this server.';
    throw new ApiError('invalid', message, { fields: { cursor: message } });
  }
}
