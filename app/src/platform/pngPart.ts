import {pngUri} from '../utils/png';

/** A base64 PNG as a file for `FormData`. React Native reads a data URI on both systems, and cannot build a Blob. */
export const pngPart = (image: string) =>
  ({uri: pngUri(image), name: 'signature.png', type: 'image/png'}) as unknown as Blob;
