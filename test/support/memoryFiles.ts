import { randomUUID } from 'node:crypto';
import { ApiError } from '@/shared/api';

/** A device's file services, in memory. Transfers go to the real address that they are given. */
export function createMemoryFiles() {
  const contents = new Map<string, Buffer>();

  function createTemporaryFile(bytes) {
    const uri = `temporary:${randomUUID()}`;
    contents.set(uri, Buffer.from(bytes));
    return uri;
  }

  async function call({ url, headers }, request) {
    const answer = await fetch(url, { headers, ...request }).catch(() => null);
    if (answer?.ok) return answer;
    throw new ApiError(answer && { status: answer.status, body: await answer.json() });
  }

  const recordSharing =
    (how) =>
    async ({ content, ...file }) =>
      void files.sharedFiles.push({ how, ...file, content: contents.get(content.uri) ?? content });

  const files = {
    contents,
    createTemporaryFile,
    /** What the user was given or shown. */
    sharedFiles: [],
    sharing: { share: recordSharing('share'), open: recordSharing('open') },
    picker: { pick: async () => [] },
    printedHtml: [],
    printer: {
      printHtml: async (html) => void files.printedHtml.push(html),
      renderPdf: async (html) => createTemporaryFile(html),
    },
    temporary: {
      async inspect(uri) {
        const bytes = contents.get(uri)!;
        return { sizeBytes: bytes.length, head: bytes.subarray(0, 100) };
      },
      readBytes: async (uri) => new Uint8Array(contents.get(uri)!).buffer,
      toJpeg: async (uri) => createTemporaryFile(contents.get(uri)),
      release: (uri) => void contents.delete(uri),
      releaseAll: () => undefined,
    },
    transfers: {
      async upload(uri, target, { signal }) {
        await call(target, { method: 'PUT', body: contents.get(uri), duplex: 'half', signal });
      },
      download: async (target, signal) =>
        createTemporaryFile(await (await call(target, { signal })).arrayBuffer()),
    },
    getAccountDirectory(accountId) {
      const prefix = `kept:${accountId}/`;
      return {
        async list() {
          const uris = [...contents.keys()].filter((uri) => uri.startsWith(prefix));
          return new Map(uris.map((uri) => [uri.slice(prefix.length), uri]));
        },
        async copyIn(name, uri) {
          contents.set(prefix + name, contents.get(uri)!);
          return prefix + name;
        },
        remove: async (names) => names.forEach((name) => contents.delete(prefix + name)),
      };
    },
  };
  return files;
}
