import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { drawSampleSlip } from '../../dev/seed/sample-slip.js';
import { createElder, createRelative, createStaff } from '../../testing/factories.js';
import {
  approveSlip,
  createDeposit,
  createPendingSlip,
  createRefundCase,
  settleRefund,
} from '../../testing/payment-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { auditLog } from '../audit/audit.tables.js';
import { EXPORT_BATCH_SIZE } from './payments-export.service.js';
import { payments } from './payments.tables.js';

const MONDAY = { from: '2027-11-08', to: '2027-11-08' };
const server = useTestServer();

async function requestExport(range = MONDAY, staffOverrides = {}) {
  const staff = await createStaff(server, staffOverrides);
  return server.request(staff).get('/staff-api/payments/export').query(range);
}

const exportRecords = async (range?) =>
  parse((await requestExport(range)).text, { bom: true, columns: true });

async function createDepositFor(name) {
  const relative = await createRelative(server);
  const elder = await createElder(server, relative, { name });
  return createDeposit(server, { family: { relative, elder } });
}

describe('the payments export', () => {
  it('is a download that Excel reads as UTF-8, with Thai headers for Thai staff', async () => {
    await createDepositFor('มาลี วงศ์สา');

    const response = await requestExport(MONDAY, { language: 'th' });

    expect(response.headers['content-disposition']).toContain('2027-11-08-to-2027-11-08.csv');
    expect(response.text).toMatch(/^\uFEFF"วันที่",.*\r\n.*"มาลี วงศ์สา".*\r\n$/);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the name %s as text', async name => {
    await createDepositFor(name);

    expect(await exportRecords()).toMatchObject([{ Elder: `'${name}` }]);
  });

  it('dates a payment by its approval, and keeps a numeric bank reference as text', async () => {
    const reference = { bankCode: '002', transactionReference: '0009876543210987654' };
    const image = await drawSampleSlip({ amount: 450, transferredAt: new Date(), reference });
    const slipId = await createPendingSlip(server, await createDeposit(server), image);
    server.clock.set('2027-11-09T00:30:00+07:00');
    await approveSlip(server, await createStaff(server), slipId);

    expect(await exportRecords({ from: '2027-11-08', to: '2027-11-09' })).toMatchObject([
      {
        Date: '2027-11-09',
        Time: '00:30',
        'Received (THB)': '450',
        'Bank reference': '#0009876543210987654',
      },
    ]);
  });

  it('includes the whole of each Thai day and nothing else', async () => {
    for (const time of ['07T23:59:59', '08T00:00:00', '08T23:59:59', '09T00:00:00']) {
      server.clock.set(`2027-11-${time}+07:00`);
      await createDeposit(server);
    }

    expect(await exportRecords()).toMatchObject([{ Time: '00:00' }, { Time: '23:59' }]);
  });

  it('shows a refund beside its payment', async () => {
    const settlement = { status: 'refunded', amount: 300, transferReference: '0042' };
    await settleRefund(server, await createRefundCase(server), settlement);

    expect(await exportRecords()).toMatchObject([
      { 'Received (THB)': '450', 'Refunded (THB)': '300', 'Refund reference': '#0042' },
    ]);
  });

  it('lists each payment once across batches', async () => {
    const { id, ...payment } = (await createDeposit(server)).payment;
    const extraCount = EXPORT_BATCH_SIZE * 2;
    await server.database.insert(payments).values(
      Array.from({ length: extraCount }, (_, index) => ({
        ...payment,
        status: 'cancelled',
        amount: 1000 + index,
      })),
    );

    const amounts = (await exportRecords()).map(record => record['Amount (THB)']);

    expect([amounts.length, new Set(amounts).size]).toEqual([extraCount + 1, extraCount + 1]);
  });

  it('refuses a range that ends before it starts', async () => {
    const response = await requestExport({ from: '2027-11-09', to: '2027-11-08' });

    expect([response.status, response.body.code]).toEqual([400, 'date_range_reversed']);
  });

  it('is audited', async () => {
    await requestExport();

    expect(await server.database.select().from(auditLog)).toMatchObject([
      { action: 'payments_exported', details: MONDAY },
    ]);
  });
});
