import { fireEvent, screen } from '@testing-library/react-native';

import { LERDSIN_HOSPITAL } from '../../../../dev/fake-api/handlers/booking';
import { fakeApi, renderStaffScreen } from '../../../../dev/testing';

async function openHospital(overrides = {}) {
  fakeApi.tables.staffHospitals = [
    { ...LERDSIN_HOSPITAL, version: 3, upcomingBookingCount: 2, ...overrides },
  ];
  const view = await renderStaffScreen('Hospitals', { params: { hospitalId: 'hospital-1' } });
  await screen.findByText('Details');
  return view;
}

it('shows the Thai name of a hospital without an English one', async () => {
  await openHospital({ nameEn: null });

  expect(screen.getByRole('heading', { name: 'โรงพยาบาลเลิดสิน' })).toBeOnTheScreen();
});

it('states how many bookings a deactivation affects', async () => {
  await openHospital();

  fireEvent.press(screen.getByRole('button', { name: 'Deactivate' }));

  expect(screen.getByText(/Its upcoming bookings \(2\) stay/)).toBeOnTheScreen();
});

it('sends emptied optional fields as null', async () => {
  fakeApi.respond('PUT /staff-api/hospitals/hospital-1', {});
  await openHospital();
  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  for (const label of [/^English name/, /^Code/, /^Location/]) {
    fireEvent.changeText(screen.getByLabelText(label), ' ');
  }

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  expect(fakeApi.listRequests('PUT /staff-api/hospitals/hospital-1')[0].body).toMatchObject({
    nameEn: null,
    code: null,
    pin: null,
  });
});

it('sends the version from when the form opened, although a newer one has arrived', async () => {
  fakeApi.respond('PUT /staff-api/hospitals/hospital-1', {});
  const { emitChange } = await openHospital();
  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  Object.assign(fakeApi.tables.staffHospitals[0], { version: 4, nameEn: 'Renamed Hospital' });
  await emitChange(['Hospitals']);
  await screen.findAllByText('Renamed Hospital');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  expect(fakeApi.listRequests('PUT /staff-api/hospitals/hospital-1')[0].body.version).toBe(3);
});

it('does not ask to choose a hospital when none matches', async () => {
  await renderStaffScreen('Hospitals', { params: { search: 'zzz' } });

  await screen.findByText('No hospitals found');

  expect(screen.queryByText('Choose a hospital')).toBeNull();
});
