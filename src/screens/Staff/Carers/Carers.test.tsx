import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStaffCarer } from '../../../../dev/fake-api/handlers/staff';
import { fakeApi, renderStaffScreen, services } from '../../../../dev/testing';

const CARER_PATH = '/staff-api/carers/carer-1';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openCarer(overrides = {}) {
  fakeApi.tables.staffCarers = [
    createStaffCarer(overrides),
    createStaffCarer({ id: 'carer-2', displayName: 'Wichai Thongdee' }),
  ];
  fakeApi.respond(`PUT ${CARER_PATH}/checks`, {});
  fakeApi.respond(`POST ${CARER_PATH}/verify`, {});
  const view = await renderStaffScreen('Carers', { params: { carerId: 'carer-1' } });
  await screen.findByText('Wichai Thongdee');
  await screen.findByText('Verification');
  return view;
}

it('selects the next carer with the arrow key', async () => {
  await openCarer();

  act(() => services.keyboard.pressKey('ArrowDown'));

  expect(await screen.findByRole('heading', { name: 'Wichai Thongdee' })).toBeOnTheScreen();
});

it('verifies a carer once both checks are ticked', async () => {
  await openCarer();
  await pressButton('Check and verify');
  screen.getAllByRole('checkbox').forEach(checkbox => fireEvent.press(checkbox));

  await pressButton('Verify carer');

  await screen.findByText('Verified. They can now take jobs.');
  expect(fakeApi.listRequests(`POST ${CARER_PATH}/verify`)).toHaveLength(1);
});

it('saves one check without verifying', async () => {
  await openCarer();
  await pressButton('Check and verify');
  fireEvent.press(screen.getAllByRole('checkbox')[0]);

  await pressButton('Save checks');

  await screen.findByText('Saved');
  expect(fakeApi.listRequests(`POST ${CARER_PATH}/verify`)).toEqual([]);
});

it('sends a Buddhist licence year as a Gregorian date', async () => {
  await openCarer({
    kind: 'nurse',
    licenseState: 'valid',
    licenseNumber: '1',
    licenseExpiresOn: '2027-03-15',
  });
  await pressButton('Check and verify');
  fireEvent.changeText(screen.getByLabelText('Year'), '๒๕๗๕');

  await pressButton('Save checks');

  await screen.findByText('Saved');
  expect(fakeApi.listRequests(`PUT ${CARER_PATH}/checks`)[0].body.licenseExpiresOn).toBe(
    '2032-03-15',
  );
});

it('requires a reason to reject a carer', async () => {
  await openCarer();
  await pressButton('Reject');

  fireEvent.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1));

  expect(await screen.findByText('Please fill this in')).toBeOnTheScreen();
});

it('shows a taken phone number beside its field and keeps the form', async () => {
  await openCarer();
  fakeApi.fail(`PUT ${CARER_PATH}`, 409, {
    code: 'carer_phone_in_use',
    fields: { phone: 'carer_phone_in_use' },
  });
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0812345678');

  await pressButton('Save');

  expect(await screen.findByText('Another account uses this number')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('0812345678')).toBeOnTheScreen();
});

it('warns that a new kind needs a new verification', async () => {
  await openCarer({ status: 'verified', actions: ['suspend'] });
  await pressButton('Edit');

  fireEvent.press(screen.getByRole('radio', { name: 'Registered nurse' }));

  expect(await screen.findByText(/needs a new verification/)).toBeOnTheScreen();
});

it('asks before discarding an edited form', async () => {
  await openCarer();
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Kanya S');

  await pressButton('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
