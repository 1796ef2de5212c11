/** Phones decode barcodes natively, so there is nothing to load. */
export async function prepareBarcodeReader(): Promise<void> {}
