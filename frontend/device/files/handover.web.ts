import { PDF, plainFileName } from '@dayfarer/core/files';
import type { Handover, OutgoingFile } from '../../src/shared/services';
import { noAnswer, requestFile } from './answers';
import { blobAt } from './blobs';

// The browser does not tell when it has finished with a link.
const LINK_LIFE_MS = 10 * 60_000;

async function read(content: OutgoingFile['content']): Promise<BlobPart> {
  if (typeof content === 'string' || ArrayBuffer.isView(content)) return content;
  if ('uri' in content) return blobAt(content.uri);
  return (await requestFile(content)).blob().catch(noAnswer);
}

/** The link shares the app's origin, so its type is always ours and never the file's own claim. */
async function followLinkTo(
  { content, mime }: OutgoingFile,
  link: { download: string } | { target: string }
): Promise<void> {
  const href = URL.createObjectURL(new Blob([await read(content)], { type: mime }));
  Object.assign(document.createElement('a'), link, { href }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}

export const handover: Handover = {
  give: (file) => followLinkTo(file, { download: plainFileName(file.name) }),
  open: (file) =>
    file.mime === PDF && !navigator.pdfViewerEnabled
      ? handover.give(file)
      : followLinkTo(file, { target: '_blank' }),
};
