import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaffCarer } from '../../../../dev/fake-api/handlers/staff';
import { fakeApi, pressButton, renderStaffScreen, services } from '../../../../dev/testing';

const CARER_PATH = '/staff-api/carers/carer-1';

function listSentVersions(route) {
  return fakeApi.listRequests(route).map(({ body }) => body.version);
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

it('bases a second save of the checks on the first, after a refused verification', async () => {
  await openCarer();
  fakeApi.respond(`PUT ${CARER_PATH}/checks`, createStaffCarer({ version: 2 }));
  fakeApi.fail(`POST ${CARER_PATH}/verify`, 409, { code: 'carer_license_expired' });
  await pressButton('Check and verify');
  screen.getAllByRole('checkbox').forEach(checkbox => fireEvent.press(checkbox));
  await pressButton('Verify carer');
  await screen.findByText('This licence has expired');

  await pressButton('Verify carer');

  await waitFor(() => expect(listSentVersions(`PUT ${CARER_PATH}/checks`)).toEqual([1, 2]));
  await screen.findByRole('button', { name: 'Verify carer', busy: false });
});

describe('after a colleague’s edit', () => {
  async function saveStaleEdit() {
    await openCarer();
    await pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Kanya Boonmee');
    fakeApi.tables.staffCarers[0] = createStaffCarer({
      version: 2,
      displayName: 'Kanya Srisook',
      yearsExperience: 9,
    });
    fakeApi.fail(`PUT ${CARER_PATH}`, 409, { code: 'carer_edit_conflict' });
    await pressButton('Save');
    await screen.findByText(/A colleague changed this carer/);
  }

  it('keeps the typed text', async () => {
    await saveStaleEdit();

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Kanya Boonmee');
  });

  it('lists the colleague’s values, also of a field that both edited', async () => {
    await saveStaleEdit();

    await pressButton('Load their changes');

    expect(
      await screen.findByText(/Full name: Kanya Srisook\s+• Experience: 9 years/),
    ).toBeOnTheScreen();
  });

  it('saves the typed text together with the colleague’s other changes', async () => {
    await saveStaleEdit();
    await pressButton('Load their changes');
    await screen.findByText('Their changes are loaded');
    fakeApi.respond(`PUT ${CARER_PATH}`, {});

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(fakeApi.listRequests(`PUT ${CARER_PATH}`).at(-1).body).toMatchObject({
      version: 2,
      displayName: 'Kanya Boonmee',
      yearsExperience: 9,
    });
  });

  it('offers to load again when loading fails', async () => {
    await saveStaleEdit();
    fakeApi.fail(`GET ${CARER_PATH}`, 500, { code: 'internal_error' });

    await pressButton('Load their changes');

    await screen.findByText(/went wrong/);
    expect(screen.getByRole('button', { name: 'Load their changes' })).toBeOnTheScreen();
  });
});
