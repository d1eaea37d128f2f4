import { act, screen } from '@testing-library/react-native';

import {
  createBookingPayments,
  createPayment,
  createSlip,
} from '../../../../dev/fake-api/handlers/payment';
import { fakeApi, pressButton, renderScreen, services } from '../../../../dev/testing';

const listUploads = () => services.uploads.uploadFile.mock.calls.map(([request]) => request);

function respondWith(payment) {
  fakeApi.respond(
    'GET /bookings/booking-1/payments',
    createBookingPayments({ payments: [payment] }),
  );
}

async function openSheet() {
  respondWith(createPayment());
  await renderScreen('Payment', { params: { bookingId: 'booking-1' } });
  await pressButton('Upload slip');
}

async function openPreview() {
  await openSheet();
  await pressButton(/Choose from photos/);
  await screen.findByLabelText('The slip that you chose');
}

it('previews a picture from the gallery before sending it', async () => {
  await openSheet();

  await pressButton(/Choose from photos/);

  expect(await screen.findByLabelText('The slip that you chose')).toBeOnTheScreen();
  expect(listUploads()).toEqual([]);
});

it('sends a slip that was photographed in the app', async () => {
  await openSheet();
  await pressButton(/Take a photo/);
  await pressButton('Take the photo');
  await pressButton('Use photo');

  await pressButton('Send slip');

  await screen.findByText('Slip sent');
  expect(listUploads()).toMatchObject([{ fileUri: 'file:///compressed.jpg' }]);
});

it('sends the slip and shows that it is under review', async () => {
  await openPreview();
  respondWith(createPayment({ status: 'slip_uploaded', slips: [createSlip()] }));

  await pressButton('Send slip');

  expect(await screen.findByText('We’re checking your slip')).toBeOnTheScreen();
  expect(listUploads()).toMatchObject([
    { url: `${fakeApi.url}/payments/payment-1/slips`, fileUri: 'file:///picked.jpg' },
  ]);
});

it('shows the progress of the upload', async () => {
  let finishUpload;
  services.uploads.uploadFile.mockReturnValue(new Promise(resolve => (finishUpload = resolve)));
  await openPreview();
  await pressButton('Send slip');

  act(() => listUploads()[0].onProgress(0.4));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  await act(async () => finishUpload({ status: 200, body: '{}' }));
});

it('retries a failed upload with the same picture and ID', async () => {
  services.uploads.uploadFile.mockRejectedValueOnce(new Error('Network request failed'));
  await openPreview();
  await pressButton('Send slip');

  await pressButton('Try again');

  await screen.findByText('Slip sent');
  const [firstUpload, secondUpload] = listUploads();
  expect(secondUpload).toMatchObject({ fileUri: firstUpload.fileUri, fields: firstUpload.fields });
});

it("names the cause of the server's refusal", async () => {
  services.uploads.uploadFile.mockResolvedValue({ status: 400, body: '{"code":"image_corrupt"}' });
  await openPreview();

  await pressButton('Send slip');

  expect(await screen.findByText(/This photo is damaged/)).toBeOnTheScreen();
});

it("warns before replacing another relative's slip", async () => {
  const slips = [createSlip({ uploadedBy: 'user-2', uploaderName: 'Ton' })];
  respondWith(createPayment({ status: 'slip_uploaded', slips }));
  await renderScreen('Payment', { params: { bookingId: 'booking-1' } });

  await pressButton('Replace slip');

  expect(screen.getByText('This will replace the slip that Ton sent.')).toBeOnTheScreen();
});
