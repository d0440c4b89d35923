import {PDFiumLibrary} from '@hyzyla/pdfium';
import {PNG} from 'pngjs';

const reader = PDFiumLibrary.init();
const open = async (pdf: Buffer) => (await reader).loadDocument(pdf);

/** The text of each page, as a reader's search or copy finds it. */
export const pdfPages = async (pdf: Buffer): Promise<string[]> =>
  [...(await open(pdf)).pages()].map(page =>
    page
      .getText()
      .replaceAll('\r', '')
      .replace(/[^\S\n]+/g, ' '),
  );

/** The top right corner of the first page, printed at 130 dots an inch. */
export async function printedCorner(pdf: Buffer, width: number, height: number): Promise<Buffer> {
  const page = await (await open(pdf)).getPage(0).render({scale: 130 / 72, render: 'bitmap'});
  const whole = Object.assign(new PNG(page), {data: Buffer.from(page.data)});
  const corner = new PNG({width, height});
  whole.bitblt(corner, page.width - width, 0, width, height);
  return PNG.sync.write(corner);
}
