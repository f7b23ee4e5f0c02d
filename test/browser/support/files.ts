import type { Locator, Page } from '@playwright/test';
import { pdfBytes } from '../../support/files';
import { button } from './actions';

// Orientation 6 (turn right to view), and a GPS block that says "north".
const EXIF_TURNED = Buffer.from(
  'ffe10040457869660000' +
    '4d4d002a00000008' +
    '0002011200030000000100060000882500040000000100000026' +
    '00000000000100010002000000024e00000000000000',
  'hex'
);

export const pdfFile = (name: string, size?: number) => ({
  name,
  mimeType: 'application/pdf',
  buffer: pdfBytes(size),
});

/** A JPEG that is stored with a red left half and a blue right half. */
export async function photoFile(
  page: Page,
  name: string,
  width: number,
  height: number,
  { turned = false } = {}
) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.fillStyle = 'blue';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = 'red';
      context.fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height }
  );
  const plain = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = turned
    ? Buffer.concat([plain.subarray(0, 2), EXIF_TURNED, plain.subarray(2)])
    : plain;
  return { name, mimeType: 'image/jpeg', buffer };
}

export const lookAtPhoto = (page: Page, bytes: Buffer) =>
  page.evaluate(
    async (values) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(values)]));
      const { width, height } = picture;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(picture, 0, 0);
      const [red] = context.getImageData(width - 1, 0, 1, 1).data;
      return { width, height, topRight: red > 128 ? 'red' : 'blue' };
    },
    [...bytes]
  );

/** Opens the menu at `opener`, and answers the file dialog of one of its choices. */
export async function pickFiles(opener: Locator, choice: string | RegExp, ...files) {
  const page = opener.page();
  await opener.tap();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, choice).tap(),
  ]);
  await chooser.setFiles(files);
}

export async function downloadBy(control: Locator) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.tap()]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), bytes: Buffer.concat(chunks) };
}
