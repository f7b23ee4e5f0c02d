import { localDate, localTime } from '@dayfarer/core/dates';
import {
  FILE_TOO_LARGE,
  isPdf,
  JPEG,
  nameForType,
  PDF,
  plainFileName,
  splitFileName,
  WRONG_FILE_TYPE,
  isAttachable,
} from '@dayfarer/core/files';
import { LIMITS } from '@dayfarer/core/limits';
import { STORAGE_FULL, type NewFile, type TripFiles } from '@/shared/files';
import type { PickedFile, TemporaryFiles } from '@/shared/services';

/** Every phone and browser shows these, so a document of such a type keeps its own bytes. */
const DISPLAYABLE_MIME_TYPES = [JPEG, 'image/png', 'image/webp', 'image/gif'];
/** Keeps small print readable, in a scan that has to be converted. */
const SCAN_EDGE_PX = 4096;

const EMPTY = 'This file is empty.';
const UNREADABLE = 'This file could not be read. It may be damaged.';
const NO_HEIC = 'This device cannot read HEIC photos. Save it as a JPEG, or add it from a phone.';

export type Placement = Pick<NewFile, 'tripId' | 'dayDate' | 'kind'>;

export interface Refused {
  name: string;
  reason: string;
}

interface Named extends PickedFile {
  name: string;
}

interface Prepared extends Named {
  mime: string;
}

class Refusal extends Error {}

function refuse(reason: string): never {
  throw new Refusal(reason);
}

/** Attaches one picked file, or says why it cannot be. */
export async function attachPicked(
  { files, temporary }: { files: Pick<TripFiles, 'add'>; temporary: TemporaryFiles },
  picked: PickedFile,
  placement: Placement,
  now: Date
): Promise<Refused | null> {
  const name = picked.name ?? `Photo ${localDate(now)} ${localTime(now).replace(':', '.')}.jpg`;
  let prepared: Prepared | undefined;
  try {
    prepared = await prepare(temporary, { ...picked, name }, placement.kind);
    const { uri, mime } = prepared;
    const { sizeBytes } = await temporary.inspect(uri);
    if (sizeBytes > LIMITS.attachmentBytes) refuse(FILE_TOO_LARGE);
    const fileName = plainFileName(nameForType(prepared.name, mime));
    const kind = mime === PDF ? 'document' : placement.kind;
    await files
      .add(uri, { ...placement, kind, fileName, mime, sizeBytes })
      .catch(() => refuse(STORAGE_FULL));
    return null;
  } catch (error) {
    return { name, reason: error instanceof Refusal ? error.message : UNREADABLE };
  } finally {
    temporary.release(picked.uri);
    if (prepared) temporary.release(prepared.uri);
  }
}

async function prepare(
  temporary: TemporaryFiles,
  file: Named,
  kind: Placement['kind']
): Promise<Prepared> {
  const { sizeBytes, head } = await temporary.inspect(file.uri);
  const mime = file.mime ?? '';
  if (sizeBytes === 0) refuse(EMPTY);
  if (isPdf(head)) return { ...file, mime: PDF };
  if (kind === 'document' && DISPLAYABLE_MIME_TYPES.includes(mime)) return { ...file, mime };

  const uri = await temporary
    .toJpeg(file.uri, kind === 'photo' ? LIMITS.photoEdgePx : SCAN_EDGE_PX)
    .catch(() => refuse(getDecodeErrorMessage(file.name, mime)));
  return { uri, mime: JPEG, name: `${splitFileName(file.name).stem}.jpg` };
}

function getDecodeErrorMessage(name: string, mime: string): string {
  if (/\.hei[cf]$/i.test(name) || mime.startsWith('image/hei')) return NO_HEIC;
  return isAttachable(mime) ? UNREADABLE : WRONG_FILE_TYPE;
}
