import {DomainError} from '@wdm/domain';
import {PNG} from 'pngjs';

const MAX_SIDE = 4000;
const MAX_PIXELS = 4_000_000;
const PNG_MAGIC_BYTES = 8;

/** A small file can unpack to gigabytes, so its one header is read before anything is unpacked. */
function isModest(png: Buffer): boolean {
  const headers: Buffer[] = [];
  for (let at = PNG_MAGIC_BYTES; at + 8 <= png.length; at += png.readUInt32BE(at) + 12) {
    if (png.toString('latin1', at + 4, at + 8) === 'IHDR') headers.push(png.subarray(at + 8));
  }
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
