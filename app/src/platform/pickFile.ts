import {File} from 'expo-file-system';
import type {PickFile} from './pickFile.types';

// Android's file providers give CSV half a dozen types, so none is asked for.
export const pickFile: PickFile = async () => (await File.pickFileAsync({multipleFiles: false})).result ?? undefined;
