import { inflateRawSync } from 'node:zlib';

/** A small archive's entries by path, read through its central directory. */
export function unzip(zip: Buffer) {
  const entries = new Map<string, Buffer>();
  const end = zip.length - 22;
  for (let at = zip.readUInt32LE(end + 16); at < end;) {
    const [nameLength, extraLength, commentLength] = [28, 30, 32].map((offset) =>
      zip.readUInt16LE(at + offset)
    );
    const header = zip.readUInt32LE(at + 42);
    const start = header + 30 + zip.readUInt16LE(header + 26) + zip.readUInt16LE(header + 28);
    const data = zip.subarray(start, start + zip.readUInt32LE(at + 20));
    const isDeflated = zip.readUInt16LE(at + 10) === 8;
    entries.set(
      zip.toString('utf8', at + 46, at + 46 + nameLength),
      isDeflated ? inflateRawSync(data) : data
    );
    at += 46 + nameLength + extraLength + commentLength;
  }
  return entries;
}
