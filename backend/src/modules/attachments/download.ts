import { nameForType, plainFileName } from '@dayfarer/core/files';
import type { Ref } from '@dayfarer/core/records';
import { ApiError } from '../../common/errors';
import type { Services } from '../../services';
import type { FileContent } from '../files';
import { requireAttachment, throwStoreUnavailable } from './access';

export async function readContent(
  { stores, files }: Services,
  userId: string,
  ref: Ref<'attachment'>
): Promise<FileContent & { name: string; mime: string }> {
  const { remotePath, fileName, mime } = (await requireAttachment(stores, userId, ref)).attachment;
  const content = remotePath && (await files.get(remotePath).catch(throwStoreUnavailable));
  if (!content) throw new ApiError('not_found', 'This file has not been uploaded.');
  return { ...content, mime, name: plainFileName(nameForType(fileName, mime)) };
}
