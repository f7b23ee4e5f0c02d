import { waitUntil } from '../../support/waitUntil';
import { contentPath } from '../../support/files';

/** The bytes of `attachment`, once the server has them. */
export function waitForContent(user, attachment): Promise<Buffer> {
  return waitUntil(async () => {
    const { status, bytes } = await user.request('GET', contentPath(attachment));
    if (status !== 200) throw new Error(`The download got status ${status}.`);
    return bytes;
  });
}
