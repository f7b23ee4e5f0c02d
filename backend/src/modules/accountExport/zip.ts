import { type PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface Entry {
  path: string;
  content: string | AsyncIterable<string> | Readable;
  /** Set on photos and PDFs, which deflating would only slow down. */
  isCompressed?: boolean;
}

/**
 * Takes each entry only when the reader has had the one before, so memory does not grow with the
 * archive. A failure breaks the stream off, and no partial archive can pass for a whole one.
 */
export function zipOf(entries: AsyncIterable<Entry>, mtime: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  let source: Readable | undefined;

  async function fill(): Promise<void> {
    for await (const { path, content, isCompressed } of entries) {
      source =
        content instanceof Readable ? content : Readable.from(content, { objectMode: false });
      if (output.destroyed) return void source.destroy();
      zip.addReadStream(source, path, { mtime, compress: !isCompressed });
      await finished(source);
    }
    zip.end();
  }

  output.once('close', () => source?.destroy());
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
