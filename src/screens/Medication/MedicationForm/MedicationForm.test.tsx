import { act, fireEvent, screen } from '@testing-library/react-native';

import { createElder } from '../../../../dev/fake-api/handlers/family';
import { createMedication } from '../../../../dev/fake-api/handlers/medication';
import { fakeApi, renderScreen, services } from '../../../../dev/testing';
import type { Medication } from '../../../api/generated';

const CREATE = 'POST /elders/elder-1/medications';
const UPDATE = 'PUT /elders/elder-1/medications/medication-1';

async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function renderFilledForm() {
  const app = await renderScreen('MedicationForm', { params: { elderId: 'elder-1' } });
  fireEvent.changeText(screen.getByLabelText('Name and strength'), 'Aspirin 81 mg');
  await press('1 tablet');
  await press('Morning', 'checkbox');
  return app;
}

async function renderEditForm(medication = createMedication()) {
  fakeApi.tables.medications = [medication];
  const params = { elderId: 'elder-1', medicationId: 'medication-1' };
  const app = await renderScreen('MedicationForm', { params });
  await screen.findByDisplayValue('Metformin 500 mg');
  return app;
}

async function loadConflictingEdit(changes: Partial<Medication>) {
  fakeApi.tables.medications = [createMedication({ version: 2, ...changes })];
  const restore = fakeApi.fail(UPDATE, 409, { code: 'medication_changed' });
  await press('Save medicine');
  await press('Load their changes and keep mine');
  restore();
}

async function saveForm() {
  await press('Save medicine');
  await screen.findByText('Medicine saved');
}

beforeEach(() => {
  fakeApi.tables.elders = [createElder()];
});

describe('adding a medicine', () => {
  it('sends the choices of the pharmacy label', async () => {
    await renderFilledForm();
    await press('Bedtime', 'checkbox');
    await press('Before food', 'radio');
    await press('Chosen days', 'radio');
    await press('Friday', 'checkbox');
    await press('Monday', 'checkbox');

    await saveForm();

    expect(fakeApi.listRequests(CREATE)[0]?.body).toEqual({
      id: expect.any(String),
      name: 'Aspirin 81 mg',
      dose: '1 tablet',
      mealTiming: 'before_food',
      notes: '',
      times: ['08:00', '21:00'],
      weekdays: [1, 5],
      startDate: '2027-01-11',
      endDate: null,
    });
  });

  it('asks for a time', async () => {
    await renderFilledForm();
    await press('Morning', 'checkbox');

    await press('Save medicine');

    expect(await screen.findByText('Choose at least one time')).toBeOnTheScreen();
  });

  it('refuses a duplicate time', async () => {
    await renderFilledForm();
    await press('Add another time');
    fireEvent.changeText(screen.getByLabelText('HH:mm'), '08:00');
    await press('Confirm');

    await press('Save medicine');

    expect(await screen.findByText(/The same time is listed twice/)).toBeOnTheScreen();
  });

  it('refuses an end date before the start date', async () => {
    await renderFilledForm();
    await press(/^End date/);
    await press('Sunday 10 January 2027', 'radio');

    await press('Save medicine');

    expect(
      await screen.findByText('The end date can’t be before the start date'),
    ).toBeOnTheScreen();
  });

  it('warns about an allergy while the name is typed', async () => {
    fakeApi.tables.medicationWarnings.matchingAllergies = ['Aspirin'];

    await renderFilledForm();

    expect(await screen.findByText('The name matches a drug allergy: Aspirin')).toBeOnTheScreen();
  });

  it('saves nothing when the user goes back from a warning', async () => {
    fakeApi.tables.medicationWarnings.matchingMedications = ['Aspirin 325 mg'];
    await renderFilledForm();

    await press('Save medicine');
    await press('Go back');

    expect(fakeApi.listRequests(CREATE)).toEqual([]);
  });

  it('saves the latest values when a lost request is retried', async () => {
    const reconnect = fakeApi.disconnect(CREATE);
    await renderFilledForm();
    await press('Save medicine');
    await screen.findByText(/We can’t reach Klaijai/);
    reconnect();

    await press('2 tablets');
    await saveForm();

    const { id } = fakeApi.listRequests(CREATE)[0]?.body as { id: string };
    expect(fakeApi.listRequests(`PUT /elders/elder-1/medications/${id}`)).toMatchObject([
      { body: { dose: '2 tablets' } },
    ]);
  });

  it('says that the medicine is saved when only its photo fails', async () => {
    services.uploads.uploadFile.mockRejectedValue(new Error('Connection lost'));
    await renderFilledForm();
    await press(/Choose from photos/);
    await screen.findByRole('button', { name: 'Remove the photo' });

    await press('Save medicine');

    expect(await screen.findByText('The medicine is saved, but its photo isn’t')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    const { goBack } = await renderFilledForm();

    goBack();

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('editing a medicine', () => {
  it.each([
    ['Start tomorrow', false],
    ['Start today', true],
  ])('sends the choice "%s" for a repeated dose', async (choice, allowRepeatedDose) => {
    fakeApi.tables.medicationWarnings.repeatsDoseToday = true;
    await renderEditForm();

    await press('Save medicine');
    await press(new RegExp(choice), 'radio');
    await press('Save');

    await screen.findByText('Medicine saved');
    expect(fakeApi.listRequests(UPDATE)).toMatchObject([
      { body: { version: 1, allowRepeatedDose } },
    ]);
  });

  it('removes the photo', async () => {
    await renderEditForm(createMedication({ photoFileId: 'file-1' }));
    await press('Remove the photo');

    await saveForm();

    expect(
      fakeApi.listRequests('DELETE /elders/elder-1/medications/medication-1/photo'),
    ).toHaveLength(1);
  });

  it('deletes after a confirmation', async () => {
    await renderEditForm();

    await press('Delete this medicine');
    await press('Delete');

    expect(await screen.findByText('Medicine deleted')).toBeOnTheScreen();
  });
});

describe('an edit conflict', () => {
  it('saves the edited fields with the newer values of the other fields', async () => {
    await renderEditForm();
    await press('2 tablets');
    await loadConflictingEdit({ dose: '3 tablets', times: ['09:00'] });

    await saveForm();

    expect(fakeApi.listRequests(UPDATE)[1]).toMatchObject({
      body: { version: 2, dose: '2 tablets', times: ['09:00'] },
    });
  });

  it('shows the newer value of a field that both users edited', async () => {
    await renderEditForm();
    await press('2 tablets');

    await loadConflictingEdit({ dose: '3 tablets' });

    expect(screen.getByText(/3 tablets/)).toBeOnTheScreen();
  });

  it('shows the newer weekdays', async () => {
    await renderEditForm();

    await loadConflictingEdit({ weekdays: [1] });

    expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  });

  it('asks before it discards the kept edits', async () => {
    const { goBack } = await renderEditForm();
    await press('2 tablets');
    await loadConflictingEdit({ times: ['09:00'] });

    goBack();

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
