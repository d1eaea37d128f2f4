import { MessageChannel, Worker } from 'node:worker_threads';
import type { Logger } from 'pino';
import { validate } from 'promptparse';

export interface SlipReference {
  bankCode: string;
  transactionReference: string;
}

const PRINTABLE_ASCII = /^[ -~]+$/;

// One thread decodes every slip in turn, so uploads never block the event loop.
let decoderWorker: Worker | undefined;

function startDecoderWorker(logger: Logger): Worker {
  const worker = new Worker(new URL('./slip-qr.worker.js', import.meta.url), { execArgv: [] });
  worker.on('error', error => {
    decoderWorker = undefined;
    logger.error({ err: error }, 'The slip QR worker failed');
  });
  worker.unref();
  return worker;
}

/** Resolves to no text if the worker fails: a slip is still valid proof without its reference. */
function decodeQrTexts(logger: Logger, image: Buffer): Promise<string[]> {
  const { port1: resultPort, port2: replyPort } = new MessageChannel();
  decoderWorker ??= startDecoderWorker(logger);
  decoderWorker.postMessage({ image, replyPort }, [replyPort]);
  return new Promise<string[]>(resolve => {
    resultPort.once('message', resolve).once('close', () => resolve([]));
  }).finally(() => resultPort.close());
}

/** Reads the bank's verification QR code from a JPEG slip. Returns null if there is none. */
export async function readSlipReference(
  logger: Logger,
  image: Buffer,
): Promise<SlipReference | null> {
  const slipData = (await decodeQrTexts(logger, image))
    .filter(text => PRINTABLE_ASCII.test(text))
    .map(text => validate.slipVerify(text))
    .find(Boolean);
  return slipData
    ? { bankCode: slipData.sendingBank, transactionReference: slipData.transRef }
    : null;
}
