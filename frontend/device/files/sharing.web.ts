import { PDF, plainFileName } from '@dayfarer/core/files';
import type { FileSharing, OutgoingFile } from '../../src/shared/services';
import { throwUnreachableError, requestFile } from './requestFile';
import { fetchBlob } from './fetchBlob';

// The browser does not report when it has finished reading an object URL.
const OBJECT_URL_LIFETIME_MS = 10 * 60_000;

async function read(content: OutgoingFile['content']): Promise<BlobPart> {
  if (typeof content === 'string' || ArrayBuffer.isView(content)) return content;
  if ('uri' in content) return fetchBlob(content.uri);
  return (await requestFile(content)).blob().catch(throwUnreachableError);
}

/** The link shares the app's origin, so its type is always ours and never the file's own claim. */
async function clickLinkTo(
  { content, mime }: OutgoingFile,
  link: { download: string } | { target: string }
): Promise<void> {
  const href = URL.createObjectURL(new Blob([await read(content)], { type: mime }));
  Object.assign(document.createElement('a'), link, { href }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

export const sharing: FileSharing = {
  share: (file) => clickLinkTo(file, { download: plainFileName(file.name) }),
  open: (file) =>
    file.mime === PDF && !navigator.pdfViewerEnabled
      ? sharing.share(file)
      : clickLinkTo(file, { target: '_blank' }),
};
