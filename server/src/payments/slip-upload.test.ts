import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { drawSampleSlip } from '../../dev/seed/sample-slip.js';
import {
  createJpeg,
  createRelative,
  createStaff,
  linkUser,
  listNotificationTypes,
} from '../../testing/factories.js';
import {
  approveSlip,
  createBalance,
  createDeposit,
  createPendingSlip,
  getPayments,
  uploadSlip,
} from '../../testing/payment-factories.js';
import { useTestServer } from '../../testing/test-server.js';

const REFERENCE = { bankCode: '014', transactionReference: '20271108ABCD123456' };
const HEIC_HEADER = Buffer.from('00000018667479706865696300000000', 'hex');
const server = useTestServer();

const drawSlip = (reference = REFERENCE) =>
  drawSampleSlip({ amount: 450, transferredAt: server.clock.now(), reference });

async function getReview(slipId) {
  const staff = await createStaff(server);
  return (await server.request(staff).get(`/staff-api/slips/${slipId}`)).body;
}

describe('uploading a slip', () => {
  it('puts the payment under review and never approves it', async () => {
    const { relative, payment } = await createDeposit(server);

    const { body } = await uploadSlip(server, relative, payment, { image: await drawSlip() });

    expect(body.booking.status).toBe('awaiting_deposit');
    expect(body.payments).toMatchObject([
      { status: 'slip_uploaded', slips: [{ status: 'pending', uploadedBy: relative.id }] },
    ]);
  });

  it('replaces a pending slip and keeps both', async () => {
    const deposit = await createDeposit(server);
    const firstId = await createPendingSlip(server, deposit);

    const secondId = await createPendingSlip(server, deposit);

    expect((await getPayments(server, deposit)).current.slips).toMatchObject([
      { id: secondId, status: 'pending' },
      { id: firstId, status: 'replaced', fileId: expect.any(String) },
    ]);
  });

  it('stores one slip when the request is retried concurrently', async () => {
    const deposit = await createDeposit(server);
    const id = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => uploadSlip(server, deposit.relative, deposit.payment, { id })),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
    expect((await getPayments(server, deposit)).current.slips).toHaveLength(1);
  });

  it('leaves one pending slip after concurrent uploads', async () => {
    const deposit = await createDeposit(server);

    await Promise.all([1, 2, 3].map(() => createPendingSlip(server, deposit)));

    const { slips } = (await getPayments(server, deposit)).current;
    expect(slips.map(slip => slip.status)).toEqual(['pending', 'replaced', 'replaced']);
  });

  it('tells a second relative at once', async () => {
    const deposit = await createDeposit(server);
    const brother = await createRelative(server);
    await linkUser(server, deposit.elder, brother);
    const socket = await server.connectSocket(brother);

    await createPendingSlip(server, deposit);

    expect(await listNotificationTypes(server, brother)).toEqual(['slip_sent']);
    await vi.waitFor(() =>
      expect(socket.events).toContainEqual({
        event: 'changed',
        payload: { tags: expect.arrayContaining(['Payments']) },
      }),
    );
  });

  it.each([
    [
      'PNG',
      async () =>
        sharp(await createJpeg())
          .png()
          .toBuffer(),
      415,
      'image_not_jpeg',
    ],
    ['HEIC', async () => HEIC_HEADER, 415, 'image_not_jpeg'],
    ['truncated', async () => (await drawSlip()).subarray(0, 9000), 400, 'image_corrupt'],
    ['oversized', async () => randomBytes(1024 * 1024 + 1), 413, 'file_too_large'],
  ])(
    'refuses %s bytes named slip.jpg and keeps the earlier slip',
    async (_, create, status, code) => {
      const deposit = await createDeposit(server);
      const id = await createPendingSlip(server, deposit);

      const response = await uploadSlip(server, deposit.relative, deposit.payment, {
        image: await create(),
      });

      expect([response.status, response.body.code]).toEqual([status, code]);
      expect((await getPayments(server, deposit)).current.slips).toMatchObject([
        { id, status: 'pending' },
      ]);
    },
  );

  it('shows staff a rotated photo upright and without metadata', async () => {
    const photo = await sharp(await createJpeg({ width: 400, height: 300 }))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 43/1 0/1' } })
      .toBuffer();
    const { slip } = await getReview(
      await createPendingSlip(server, await createDeposit(server), photo),
    );

    const { body } = await server.request(await createStaff(server)).get(`/files/${slip.fileId}`);

    const { width, height, exif } = await sharp(body).metadata();
    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  });

  it('is refused after approval', async () => {
    const deposit = await createDeposit(server);
    await approveSlip(server, await createStaff(server), await createPendingSlip(server, deposit));

    const response = await uploadSlip(server, deposit.relative, deposit.payment);

    expect([response.status, response.body.code]).toEqual([409, 'payment_already_approved']);
  });

  it("is refused with the ID of another payment's slip", async () => {
    const id = await createPendingSlip(server, await createDeposit(server));
    const { relative, payment } = await createDeposit(server);

    const response = await uploadSlip(server, relative, payment, { id });

    expect([response.status, response.body.code]).toEqual([409, 'id_conflict']);
  });

  it('is forbidden to another family', async () => {
    const { payment } = await createDeposit(server);

    const response = await uploadSlip(server, await createRelative(server), payment);

    expect(response.status).toBe(403);
  });
});

describe("the slip's QR code", () => {
  it('gives staff the bank code and the reference', async () => {
    const slipId = await createPendingSlip(server, await createDeposit(server), await drawSlip());

    expect(await getReview(slipId)).toMatchObject({ slip: REFERENCE, reuses: [] });
  });

  it('is read from a tilted photo of the slip', async () => {
    const photo = await sharp(await drawSlip())
      .rotate(12)
      .blur(0.8)
      .jpeg()
      .toBuffer();

    const slipId = await createPendingSlip(server, await createDeposit(server), photo);

    expect((await getReview(slipId)).slip).toMatchObject(REFERENCE);
  });

  it('is optional', async () => {
    const slipId = await createPendingSlip(
      server,
      await createDeposit(server),
      await drawSlip(null),
    );

    expect((await getReview(slipId)).slip).toMatchObject({ status: 'pending', bankCode: null });
  });
});

describe('reuse', () => {
  it("warns when the deposit's slip is recompressed and sent for a balance", async () => {
    const image = await drawSlip();
    const deposit = await createDeposit(server);
    await approveSlip(
      server,
      await createStaff(server),
      await createPendingSlip(server, deposit, image),
    );
    const recompressedImage = await sharp(image).resize(540).jpeg({ quality: 45 }).toBuffer();
    const balance = await createBalance(server, { family: deposit });

    const slipId = await createPendingSlip(server, balance, recompressedImage);

    expect((await getReview(slipId)).reuses).toMatchObject([
      {
        bookingReference: deposit.booking.reference,
        part: 'deposit',
        slipStatus: 'approved',
        matchedBy: 'reference',
      },
    ]);
  });

  it('warns about the same file when it has no QR code', async () => {
    const image = await drawSlip(null);
    const firstId = await createPendingSlip(server, await createDeposit(server), image);

    const secondId = await createPendingSlip(server, await createDeposit(server), image);

    expect((await getReview(secondId)).reuses).toMatchObject([
      { slipId: firstId, matchedBy: 'file' },
    ]);
  });

  it('does not warn about different slips without a QR code', async () => {
    await createPendingSlip(server, await createDeposit(server), await drawSlip(null));

    const slipId = await createPendingSlip(server, await createDeposit(server));

    expect((await getReview(slipId)).reuses).toEqual([]);
  });

  it('does not warn when a slip is sent again for the same payment', async () => {
    const deposit = await createDeposit(server);
    await createPendingSlip(server, deposit, await drawSlip());

    const slipId = await createPendingSlip(server, deposit, await drawSlip());

    expect((await getReview(slipId)).reuses).toEqual([]);
  });
});
