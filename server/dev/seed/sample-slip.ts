import { randomBytes, randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { generate } from 'promptparse';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import type { SlipReference } from '../../src/payments/slip-qr.js';
import { formatDateTime } from '../../src/time/format.js';
import { getThaiDate } from '../../src/time/thai-time.js';

interface SampleSlip {
  amount: number;
  transferredAt: Date;
  /** Null draws a slip without its QR code. */
  reference: SlipReference | null;
}

const WIDTH = 720;
const HEIGHT = 1080;
const BANK_COLORS: Record<string, string> = {
  '002': '#1E3A8A',
  '004': '#15803D',
  '014': '#5B21B6',
};

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

export function createSampleReference(transferredAt: Date): SlipReference {
  const bankCodes = Object.keys(BANK_COLORS);
  const serial = randomBytes(5).toString('hex').toUpperCase();
  return {
    bankCode: String(bankCodes[randomInt(bankCodes.length)]),
    transactionReference: `${getThaiDate(transferredAt).replaceAll('-', '')}${serial}`,
  };
}

async function drawQrCode({ bankCode, transactionReference }: SlipReference): Promise<Buffer> {
  const payload = generate.slipVerify({ sendingBank: bankCode, transRef: transactionReference });
  const { svg } = await writeBarcode(payload, { format: 'QRCode', scale: 5 });
  return Buffer.from(svg);
}

function drawParty(y: number, label: string, name: string, account: string, color: string): string {
  return `<circle cx="112" cy="${y + 28}" r="36" fill="${color}" opacity="0.14"/>
    <text x="112" y="${y + 39}" font-size="30" font-weight="bold" fill="${color}" text-anchor="middle">${name[0]}</text>
    <text x="172" y="${y}" font-size="22" fill="#64748B">${label}</text>
    <text x="172" y="${y + 38}" font-size="29" font-weight="bold">${name}</text>
    <text x="172" y="${y + 72}" font-size="22" fill="#64748B">${account}</text>`;
}

/** Draws a JPEG in the layout of a Thai banking app's transfer slip, from a fictitious bank. */
export async function drawSampleSlip(slip: SampleSlip): Promise<Buffer> {
  const { amount, transferredAt, reference } = slip;
  const color = BANK_COLORS[reference?.bankCode ?? ''] ?? '#0369A1';
  const formattedAmount = amount.toLocaleString('en-US', { minimumFractionDigits: 2 });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="sans-serif" fill="#1E293B">
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${color}"/>
    <circle cx="660" cy="20" r="170" fill="#FFFFFF" opacity="0.1"/>
    <text x="48" y="84" font-size="36" font-weight="bold" fill="#FFFFFF">Sample Bank</text>
    <rect x="32" y="128" width="656" height="920" rx="28" fill="#FFFFFF"/>
    <circle cx="360" cy="206" r="40" fill="#16A34A"/>
    <path d="M341 207l13 13 26-28" fill="none" stroke="#FFFFFF" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
    <g text-anchor="middle">
      <text x="360" y="294" font-size="30" font-weight="bold">Transfer successful</text>
      <text x="360" y="332" font-size="23" fill="#64748B">${formatDateTime(transferredAt, 'en')}</text>
      <text x="360" y="420" font-size="60" font-weight="bold" fill="${color}">${formattedAmount} THB</text>
    </g>
    <path d="M76 468h568M76 790h568" stroke="#E2E8F0" stroke-width="2"/>
    ${drawParty(526, 'From', 'Sample Customer', 'xxx-x-x4821-x', color)}
    ${drawParty(672, 'To', 'Klaijai Co., Ltd.', 'PromptPay x-xxxx-xxxx0-00-0', color)}
    <text x="76" y="858" font-size="22" fill="#64748B">Reference</text>
    <text x="76" y="892" font-size="23">${reference?.transactionReference ?? '-'}</text>
    <text x="76" y="948" font-size="22" fill="#64748B">Fee</text>
    <text x="76" y="982" font-size="23">0.00 THB</text>
  </svg>`;
  const overlays = reference ? [{ input: await drawQrCode(reference), left: 455, top: 815 }] : [];
  return sharp(Buffer.from(svg)).composite(overlays).jpeg({ quality: 85 }).toBuffer();
}
