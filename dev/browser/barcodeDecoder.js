import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';

/** Makes expo-camera load its decoder from the bundle's assets; by default it uses a CDN. */
export function configureBarcodeDecoder() {
  const decoderAsset = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { locateFile: () => decoderAsset.uri } });
}
