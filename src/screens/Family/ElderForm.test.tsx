import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createElder, createHealthProfile } from '../../../dev/fake-api/handlers/family';
import { fakeApi, renderScreen, services } from '../../../dev/testing';

const press = async text => userEvent.press(await screen.findByText(text));
const openPicker = async label => userEvent.press(await screen.findByLabelText(label));
const type = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
const getLastBody = endpoint => fakeApi.listRequests(endpoint).at(-1)?.body;

async function fillAboutStep(year = '2491') {
  await type('Full name', 'Malee Wongsa');
  await type('Day', '29');
  await openPicker(/^Month/);
  await press('February');
  await type('Year', year);
  await press('Female');
  await press('Continue');
}

async function fillAddressStep(pin = '') {
  await type('Address', '42 Soi 9, Silom');
  await openPicker(/^Province/);
  await press('Bangkok');
  await type('Coordinates or map link', pin);
  await press('Continue');
}

async function openHealthStep() {
  await renderScreen('AddElder');
  await fillAboutStep();
  await fillAddressStep();
  await press('Independent');
}

async function addAllergy(number, allergy) {
  await press('Add a drug allergy');
  await type(`Drug allergy ${number}`, allergy);
}

describe('adding an elder', () => {
  it('sends a Gregorian birth date, the typed allergy and the consent', async () => {
    await openHealthStep();
    await addAllergy(1, ' Penicillin ');
    await press('Add a drug allergy');
    await press('They have agreed to this');

    await press('Save profile');

    await screen.findByText('Profile saved');
    expect(getLastBody('POST /elders')).toMatchObject({
      birthDate: '1948-02-29',
      health: { drugAllergies: ['Penicillin'] },
      consent: { basis: 'elder_agreed', wordingVersion: '2027-01' },
    });
  });

  it('refuses 29 February of a common year', async () => {
    await renderScreen('AddElder');

    await fillAboutStep('2490');

    expect(await screen.findByText(/This date doesn’t exist/)).toBeOnTheScreen();
  });

  it('explains a short map link, which holds no coordinates', async () => {
    await renderScreen('AddElder');
    await fillAboutStep();

    await fillAddressStep('https://maps.app.goo.gl/Ab12Cd34');

    expect(await screen.findByText(/This link holds no coordinates/)).toBeOnTheScreen();
  });

  it('sends no health data without consent', async () => {
    await openHealthStep();

    await press('Save profile');

    expect(await screen.findByText('We need consent to store health data.')).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /elders')).toEqual([]);
  });

  it('leaves the health profile out when the step is skipped', async () => {
    await openHealthStep();

    await press('Skip for now');
    await press('Save without it');

    await screen.findByText('Profile saved');
    expect(getLastBody('POST /elders')).not.toHaveProperty('health');
  });

  it('returns to the step whose field the server refused, with the input kept', async () => {
    const code = 'birth_date_in_future';
    fakeApi.fail('POST /elders', 400, { code, fields: { birthDate: code } });
    await openHealthStep();
    await press('They have agreed to this');

    await press('Save profile');

    expect(await screen.findByText(/This date is in the future/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Malee Wongsa');
  });

  it('saves an allergy that was typed after a lost response', async () => {
    const reconnect = fakeApi.disconnect('POST /elders');
    await openHealthStep();
    await press('They have agreed to this');
    await press('Save profile');
    await screen.findByText(/We can’t reach Klaijai/);
    reconnect();
    const { id } = getLastBody('POST /elders');
    await addAllergy(1, 'Aspirin');

    await press('Save profile');

    await screen.findByText('Profile saved');
    expect(getLastBody(`PUT /elders/${id}`).health.drugAllergies).toEqual(['Aspirin']);
  });

  it('returns to the previous step on the system back action', async () => {
    const { goBack } = await renderScreen('AddElder');
    await fillAboutStep();
    await screen.findByLabelText('Address');

    await goBack();

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Malee Wongsa');
  });

  it('asks before leaving with input', async () => {
    const { goBack } = await renderScreen('AddElder');
    await type('Full name', 'Malee');
    await screen.findByText('Who are you caring for?', { includeHiddenElements: true });

    await goBack();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('editing an elder', () => {
  async function openEditor(section) {
    fakeApi.tables.elders = [createElder()];
    await renderScreen('EditElder', { params: { elderId: 'elder-1', section } });
    await screen.findByText('Save');
  }

  /** Saves another relative's edit, and refuses the next request as stale. */
  function editConcurrently(changes) {
    fakeApi.tables.elders = [createElder({ version: 2, updatedByName: 'Poom', ...changes })];
    return fakeApi.fail('PUT /elders/elder-1', 409, { code: 'elder_edit_conflict' });
  }

  it('sets the pin from one position read', async () => {
    await openEditor('address');

    await press('Use my current location');

    expect(await screen.findByText('Pinned at 13.7246, 100.5293')).toBeOnTheScreen();
  });

  it('offers pasting when the location permission is refused', async () => {
    services.location.getCurrentPosition.mockResolvedValue({ status: 'denied' });
    await openEditor('address');

    await press('Use my current location');

    expect(await screen.findByText(/Location is turned off/)).toBeOnTheScreen();
  });

  it('asks for the precise location when only the approximate one is allowed', async () => {
    services.location.getCurrentPosition.mockResolvedValue({ status: 'imprecise' });
    await openEditor('address');

    await press('Use my current location');

    expect(await screen.findByText(/Allow precise location/)).toBeOnTheScreen();
  });

  it("shows another relative's allergy for review, then saves both", async () => {
    await openEditor('health');
    await addAllergy(2, 'Aspirin');
    const acceptEdits = editConcurrently({
      health: createHealthProfile({ drugAllergies: ['Penicillin', 'Sulfa'] }),
    });
    await press('Save');
    await screen.findByText('Poom just changed this profile');
    acceptEdits();

    await press('Save');

    await screen.findByText('Profile saved');
    expect(getLastBody('PUT /elders/elder-1')).toMatchObject({
      version: 2,
      health: { drugAllergies: ['Penicillin', 'Sulfa', 'Aspirin'] },
    });
  });

  it("resends by itself, with the other's change, when they edited another section", async () => {
    await openEditor('about');
    await type('Full name', 'Malee W.');
    editConcurrently({ address: '7 Sathon Road' });

    await press('Save');

    await waitFor(() =>
      expect(getLastBody('PUT /elders/elder-1')).toMatchObject({
        version: 2,
        name: 'Malee W.',
        address: '7 Sathon Road',
      }),
    );
  });

  it('asks for consent again when it was withdrawn during the edit', async () => {
    await openEditor('health');
    editConcurrently({ health: null, consent: null });

    await press('Save');

    expect(await screen.findByLabelText('They have agreed to this')).not.toBeChecked();
  });
});
