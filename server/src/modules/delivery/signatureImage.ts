import {DomainError} from '@wdm/domain';
import {crc32} from 'node:zlib';
import {PNG} from 'pngjs';

const MAX_SIDE = 4000;
const MAX_PIXELS = 4_000_000;
const PNG_MAGIC = Buffer.from('89504e470d0a1a0a', 'hex');

function chunksOf(png: Buffer) {
  const chunks = [];
  for (let at = PNG_MAGIC.length; at + 8 <= png.length; at += png.readUInt32BE(at) + 12) {
    const end = at + 8 + png.readUInt32BE(at);
    chunks.push({
      type: png.toString('latin1', at + 4, at + 8),
      data: png.subarray(at + 8, end),
      isIntact: () => end + 4 <= png.length && crc32(png.subarray(at + 4, end)) === png.readUInt32BE(end),
    });
  }
  return chunks;
}

/** Goes by the file's own checksums, which is quick enough for every signature that was ever stored. */
export function isWholePng(png: Buffer): boolean {
  const chunks = chunksOf(png).filter(({type}) => ['IHDR', 'PLTE', 'IDAT', 'IEND'].includes(type));
  return (
    png.subarray(0, PNG_MAGIC.length).equals(PNG_MAGIC) &&
    chunks.some(({type}) => type === 'IDAT') &&
    chunks.at(-1)?.type === 'IEND' &&
    chunks.every(chunk => chunk.isIntact())
  );
}

/** A small file can unpack to gigabytes, so its one header is read before anything is unpacked. */
function isModest(png: Buffer): boolean {
  const headers = chunksOf(png).flatMap(({type, data}) => (type === 'IHDR' ? [data] : []));
  const [header] = headers;
  if (!header || headers.length > 1) return false;
  const [width, height] = [header.readUInt32BE(0), header.readUInt32BE(4)];
  if (Math.max(width, height) > MAX_SIDE || width * height > MAX_PIXELS) throw new DomainError('signature_too_large');
  // pngjs bounds what it unpacks only when the image is not interlaced.
  const isInterlaced = header.readUInt8(12) !== 0;
  return !isInterlaced;
}

function hasInk(png: Buffer): boolean {
  const {data} = PNG.sync.read(png);
  // Equal to itself one pixel along only when every pixel is the same.
  return !data.subarray(4).equals(data.subarray(0, -4));
}

/** Only an image that a delivery note can print is stored. */
export function checkedSignatureImage(image: Buffer | undefined): Buffer {
  try {
    if (image && isModest(image) && hasInk(image)) return image;
  } catch (error) {
    // A damaged file gets the same answer as a blank one.
    if (error instanceof DomainError) throw error;
  }
  throw new DomainError('bad_signature');
}
