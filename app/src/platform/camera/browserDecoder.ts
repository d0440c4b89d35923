import type {BarcodeDetector as Decoder} from 'barcode-detector';
import {Asset} from 'expo-asset';

// The file must be of the zxing-wasm version that barcode-detector was built with, so both are pinned.
const overrides = {locateFile: () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri};

/** Starts the decoder from our own server: left alone, it would fetch its WebAssembly from a CDN. */
export async function startDecoder(): Promise<Decoder> {
  // By the name that expo-camera uses. What two lazy files share would join the first load.
  const {BarcodeDetector, prepareZXingModule} = await import('barcode-detector');
  await prepareZXingModule({overrides, fireImmediately: true});
  return new BarcodeDetector({
    formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'code_128', 'code_39', 'itf', 'qr_code', 'data_matrix'],
  });
}
