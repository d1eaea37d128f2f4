// JavaScript, because Node starts a worker thread without the TypeScript loader of tsx or Vitest.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parentPort } from 'node:worker_threads';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without `wasmBinary` the library downloads its WASM from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

parentPort?.on('message', async ({ image, replyPort }) => {
  const barcodes = await readBarcodes(image, { formats: ['QRCode'], maxNumberOfSymbols: 4 });
  replyPort.postMessage(barcodes.map(barcode => barcode.text));
});
