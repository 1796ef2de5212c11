import { Asset } from "expo-asset";
import readerModule from "zxing-wasm/reader/zxing_reader.wasm";

// The reader reloads its module whenever it is given different overrides.
const OVERRIDES = { locateFile: () => Asset.fromModule(readerModule).uri };

/** Points expo-camera's barcode reader at our copy of its WebAssembly module instead of a CDN. */
export async function prepareBarcodeReader(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
}
