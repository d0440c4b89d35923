import type {SaveAndShare} from './files.types';

const LINK_LIFETIME_MS = 60_000;

/** A browser's own download is its way to save a file and pass it on. */
export const saveAndShare: SaveAndShare = async ({name, mimeType, bytes}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
};
