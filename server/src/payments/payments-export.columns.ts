import type { PaymentPart, PaymentStatus } from '../codes/payment.codes.js';
import type { Language } from '../codes/people.codes.js';
import { getThaiDate, getThaiTime } from '../time/thai-time.js';
import { getReceiptNumber } from './payment-rules.js';

export interface ExportRow {
  id: string;
  date: Date;
  part: PaymentPart;
  status: PaymentStatus;
  amount: number;
  bookingReference: string;
  elderName: string;
  payerName: string | null;
  approverName: string | null;
  bankCode: string | null;
  transactionReference: string | null;
  refundAmount: number | null;
  refundedAt: Date | null;
  refundReference: string | null;
}

type Cell = string | number | null;
type Label = Record<Language, string>;

const CODE_LABELS: Record<PaymentPart | PaymentStatus, Label> = {
  deposit: { en: 'Deposit', th: 'เงินมัดจำ' },
  balance: { en: 'Balance', th: 'ยอดคงเหลือ' },
  awaiting: { en: 'Awaiting payment', th: 'รอชำระเงิน' },
  slip_uploaded: { en: 'Under review', th: 'กำลังตรวจสอบ' },
  approved: { en: 'Paid', th: 'ชำระแล้ว' },
  rejected: { en: 'Slip rejected', th: 'สลิปไม่ผ่าน' },
  cancelled: { en: 'Cancelled', th: 'ยกเลิกแล้ว' },
};

/** Excel drops the leading zeros of a number and rounds it to 15 digits, so codes get a prefix. */
function formatCode(code: string | null): Cell {
  return code && `#${code}`;
}

const COLUMNS: (Label & { getCell(row: ExportRow, language: Language): Cell })[] = [
  { en: 'Date', th: 'วันที่', getCell: row => getThaiDate(row.date) },
  { en: 'Time', th: 'เวลา', getCell: row => getThaiTime(row.date) },
  { en: 'Booking', th: 'การจอง', getCell: row => row.bookingReference },
  { en: 'Elder', th: 'ผู้สูงอายุ', getCell: row => row.elderName },
  { en: 'Part', th: 'งวด', getCell: (row, language) => CODE_LABELS[row.part][language] },
  { en: 'Status', th: 'สถานะ', getCell: (row, language) => CODE_LABELS[row.status][language] },
  { en: 'Amount (THB)', th: 'ยอดเรียกเก็บ (บาท)', getCell: row => row.amount },
  {
    en: 'Received (THB)',
    th: 'รับแล้ว (บาท)',
    getCell: row => (row.status === 'approved' ? row.amount : 0),
  },
  { en: 'Receipt', th: 'ใบเสร็จ', getCell: row => getReceiptNumber(row, row.bookingReference) },
  { en: 'Paid by', th: 'ผู้ชำระ', getCell: row => row.payerName },
  { en: 'Bank code', th: 'รหัสธนาคาร', getCell: row => formatCode(row.bankCode) },
  {
    en: 'Bank reference',
    th: 'เลขอ้างอิงธนาคาร',
    getCell: row => formatCode(row.transactionReference),
  },
  { en: 'Approved by', th: 'ผู้อนุมัติ', getCell: row => row.approverName },
  { en: 'Refunded (THB)', th: 'คืนเงิน (บาท)', getCell: row => row.refundAmount },
  {
    en: 'Refund date',
    th: 'วันที่คืนเงิน',
    getCell: row => row.refundedAt && getThaiDate(row.refundedAt),
  },
  {
    en: 'Refund reference',
    th: 'เลขอ้างอิงการคืนเงิน',
    getCell: row => formatCode(row.refundReference),
  },
];

export function getExportHeader(language: Language): string[] {
  return COLUMNS.map(column => column[language]);
}

export function formatExportRecord(row: ExportRow, language: Language): Cell[] {
  return COLUMNS.map(column => column.getCell(row, language));
}
