import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';
import type {SaveAndShare} from './files.types';

const SHARE_SHEET_CLOSING_MS = 500;

export const saveAndShare: SaveAndShare = async ({name, mimeType, bytes}) => {
  const content = fromByteArray(new Uint8Array(bytes));
  const kept = `${DocumentDirectoryPath}/${name}`;
  // Written aside first, so that a full disk leaves the earlier file whole. iOS will not move onto an existing file.
  await writeFile(`${kept}.part`, content, 'base64');
  if (await exists(kept)) await unlink(kept);
  await moveFile(`${kept}.part`, kept);

  // Android's share sheet can read the cache, but not the app's documents.
  const shared = `${CachesDirectoryPath}/${name}`;
  await writeFile(shared, content, 'base64');
  await Share.open({url: `file://${shared}`, type: mimeType, failOnCancel: false});
  // iOS answers while its share sheet is still closing, and would drop the closing of a sheet beneath it.
  await new Promise(resolve => setTimeout(resolve, SHARE_SHEET_CLOSING_MS));
};
