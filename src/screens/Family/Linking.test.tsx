import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createElder, createFamilyMember } from '../../../dev/fake-api/handlers/family';
import { fakeApi, pressButton, renderScreen, services } from '../../../dev/testing';

const ISSUE_ENDPOINT = 'POST /elders/elder-1/link-codes';
const brother = createFamilyMember({
  userId: 'user-2',
  displayName: 'Poom',
  isSelf: false,
  isManager: false,
  canUnlink: true,
});

const scanQr = (scanner, text) => fireEvent(scanner, 'submitEditing', { nativeEvent: { text } });
const findScanner = () => screen.findByLabelText('Fake QR scanner');

function respondWithCode(code, lifetimeMs = 600_000) {
  const expiresAt = new Date(fakeApi.now.getTime() + lifetimeMs);
  fakeApi.respond(ISSUE_ENDPOINT, { code, issuedAt: fakeApi.now, expiresAt });
}

beforeEach(() => {
  fakeApi.tables.elders = [createElder()];
  fakeApi.respond('POST /links/preview', { name: 'Malee Wongsa' });
  fakeApi.respond('POST /links/redeem', createElder());
  respondWithCode('ACDE3479');
});

describe('showing a code', () => {
  it('copies the code', async () => {
    await renderScreen('LinkCode');

    await pressButton('Copy code');

    await screen.findByText('Code copied');
    expect(services.clipboard.copyText).toHaveBeenCalledWith('ACDE3479');
  });

  it('shows a new code when the countdown ends', async () => {
    respondWithCode('ACDE3479', 1500);
    await renderScreen('LinkCode');
    await screen.findByText('ACDE 3479');

    respondWithCode('HJKM9743');

    expect(await screen.findByText('HJKM 9743', {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  it('says who linked with the code', async () => {
    const { emitChange } = await renderScreen('LinkCode');
    await screen.findByText('ACDE 3479');

    fakeApi.tables.family.members.push({ ...brother, linkedAt: '2027-01-11T02:01:00.000Z' });
    await emitChange(['Links']);

    expect(await screen.findByText('Poom is now linked')).toBeOnTheScreen();
  });

  it('names the manager to a relative who cannot show a code', async () => {
    fakeApi.tables.family.codeKinds = [];

    await renderScreen('LinkCode');

    expect(await screen.findByText(/ask Ploy to show their QR code/)).toBeOnTheScreen();
  });
});

describe('scanning a code', () => {
  it('links only after the confirmation', async () => {
    await renderScreen('ScanLink');
    scanQr(await findScanner(), 'klaijai://link/ACDE3479');
    await screen.findByText('Link to Malee Wongsa?');
    expect(fakeApi.listRequests('POST /links/redeem')).toEqual([]);

    await pressButton('Link');

    expect(await screen.findByText('Linked to Malee Wongsa')).toBeOnTheScreen();
  });

  it("sends no request for another app's QR", async () => {
    await renderScreen('ScanLink');

    scanQr(await findScanner(), 'https://example.com');

    expect(screen.getByText(/This isn’t a Klaijai QR code/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /links/preview')).toEqual([]);
  });

  it('stops the camera after a refused code, so that it costs one attempt', async () => {
    fakeApi.fail('POST /links/preview', 410, { code: 'link_code_expired' });
    await renderScreen('ScanLink');

    scanQr(await findScanner(), 'klaijai://link/ACDE3479');

    expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Fake QR scanner')).toBeNull();
  });

  it('pauses the camera after the confirmation is cancelled', async () => {
    await renderScreen('ScanLink', { params: { code: 'ACDE3479' } });

    await pressButton('Cancel');

    expect(await screen.findByText('Scan again')).toBeOnTheScreen();
  });

  it('switches to typing when the camera is refused', async () => {
    services.camera.getPermission.mockResolvedValue('undetermined');
    services.camera.requestPermission.mockResolvedValue('denied');
    await renderScreen('ScanLink');

    await pressButton('Allow camera');

    expect(await screen.findByLabelText('8-character code')).toBeOnTheScreen();
  });

  it("asks for the elder's own consent before a claim", async () => {
    await renderScreen('ScanLink', { role: 'elder', params: { code: 'ACDE3479' } });

    await pressButton('Yes, this is me');

    expect(screen.getByText('We need consent to store health data.')).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /links/redeem')).toEqual([]);
  });
});

describe('managing a family', () => {
  it('removes a relative after a confirmation', async () => {
    const endpoint = 'DELETE /elders/elder-1/links/user-2';
    fakeApi.tables.family.members.push(brother);
    fakeApi.respond(endpoint, {});
    await renderScreen('Family');

    await pressButton('Remove Poom');
    await userEvent.press(screen.getByLabelText('Remove'));

    await waitFor(() => expect(fakeApi.listRequests(endpoint)).toHaveLength(1));
  });

  it('gives the reason when a profile cannot be deleted', async () => {
    fakeApi.fail('DELETE /elders/elder-1', 409, { code: 'elder_has_active_job' });
    await renderScreen('ElderProfile');

    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(await screen.findByText(/has a booking that isn’t finished/)).toBeOnTheScreen();
  });

  it('offers no deletion to a relative who does not manage the profile', async () => {
    fakeApi.tables.elders = [createElder({ canManage: false })];

    await renderScreen('ElderProfile');

    await screen.findByText('Allergic to Penicillin');
    expect(screen.queryByRole('button', { name: 'Delete profile' })).toBeNull();
  });
});
