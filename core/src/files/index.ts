import { LIMITS } from '../limits';

export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';

/** Every type that can be attached, with its extensions. SVG is left out, as it can hold scripts. */
const EXTENSIONS = new Map<string, readonly [string, ...string[]]>([
  [PDF, ['pdf']],
  [JPEG, ['jpg', 'jpeg']],
  ['image/png', ['png']],
  ['image/apng', ['png', 'apng']],
  ['image/gif', ['gif']],
  ['image/webp', ['webp']],
  ['image/avif', ['avif']],
  ['image/heic', ['heic', 'heif']],
  ['image/heif', ['heif', 'heic']],
  ['image/bmp', ['bmp']],
  ['image/tiff', ['tiff', 'tif']],
]);

/** How much of a file's start is read to tell its type. */
export const HEAD_BYTES = 4100;

export const FILE_TOO_LARGE = `This file is larger than ${LIMITS.attachmentBytes / 2 ** 20} MB.`;
export const WRONG_FILE_TYPE = 'Only photos and PDFs can be attached.';

export function isAttachable(mime: string): boolean {
  return EXTENSIONS.has(mime);
}

export function extensionFor(mime: string): string {
  return EXTENSIONS.get(mime)?.[0] ?? 'bin';
}

/** Booking sites often send a blank line or a byte order mark first, and PDF readers accept that. */
export function isPdf(head: Uint8Array): boolean {
  return /^[\s\xef\xbb\xbf]*%PDF-/.test(String.fromCharCode(...head));
}

export function splitFileName(name: string): { stem: string; extension: string } {
  const [extension = ''] = /\.[a-z\d]{1,5}$/i.exec(name) ?? [];
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** The name, ending as its real type does: a computer picks the program to run by the ending. */
export function nameForType(name: string, mime: string): string {
  const ending = splitFileName(name).extension.slice(1).toLowerCase();
  return EXTENSIONS.get(mime)?.includes(ending) ? name : `${name}.${extensionFor(mime)}`;
}

/** A name that names no folder and fits in `maxLength`, with its extension kept. */
export function plainFileName(name: string, maxLength: number = LIMITS.fileNameLength): string {
  const { stem, extension } = splitFileName(name.replace(/[/\\\p{Cc}]/gu, '_'));
  const cut = stem.slice(0, maxLength - extension.length).replace(/[\ud800-\udfff]/gu, '');
  return (cut.trim() || 'File') + extension;
}
