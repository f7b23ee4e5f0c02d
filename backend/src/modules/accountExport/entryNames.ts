import { plainFileName, splitFileName } from '@dayfarer/core/files';

/** Keeps a name within 255 bytes, and a whole path within what Windows opens. */
const NAME_LENGTH = 72;
const BARRED_ON_WINDOWS = /[<>:"|?*]/g;
const DIRECTION_MARKS = /[\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(?=(con|prn|aux|nul|com\d|lpt\d) *(\.|$))/i;

/** Names the entries of one folder, each differently, in ways that every system can unpack. */
export function createUniqueNameGenerator(): (wanted: string) => string {
  const uses = new Map<string, number>();
  return (wanted) => {
    const first = portableName(wanted);
    const { stem, extension } = splitFileName(first);
    let count = uses.get(first.toLowerCase()) ?? 1;
    let name = first;
    while (uses.has(name.toLowerCase())) {
      count += 1;
      name = `${stem} (${count})${extension}`;
    }
    uses.set(name.toLowerCase(), 1).set(first.toLowerCase(), count);
    return name;
  };
}

function portableName(wanted: string): string {
  const visible = wanted.normalize('NFC').replace(DIRECTION_MARKS, '');
  return plainFileName(visible.replace(BARRED_ON_WINDOWS, '_'), NAME_LENGTH)
    .replace(/^\.|\.$/g, '_')
    .replace(WINDOWS_DEVICE, '_');
}
