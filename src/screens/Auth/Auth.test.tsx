import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser, FAKE_SIGN_IN_CODE } from '../../../dev/fake-api/handlers/account';
import { fakeApi, pressButton, renderComponent } from '../../../dev/testing';
import { AuthNavigator } from '../../navigation/AuthNavigator';

async function submitPhone(phone = '0812345678') {
  const app = await renderComponent(<AuthNavigator />, { role: null });
  await pressButton('Start with your mobile number');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), phone);
  await pressButton('Send code');
  return app;
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

function getInstantAfter(seconds: number) {
  return new Date(fakeApi.now.getTime() + seconds * 1000).toISOString();
}

describe('welcome', () => {
  it('switches the language', async () => {
    await renderComponent(<AuthNavigator />, { role: null });

    fireEvent.press(screen.getByRole('radio', { name: 'ไทย' }));

    expect(await screen.findByText('เริ่มด้วยเบอร์มือถือ')).toBeOnTheScreen();
  });
});

describe('phone entry', () => {
  it('opens the privacy notice before sign-up', async () => {
    const app = await renderComponent(<AuthNavigator />, { role: null });
    await pressButton('Start with your mobile number');

    await pressButton('Privacy notice');

    expect(app.getCurrentRoute().name).toBe('PrivacyNotice');
  });

  it('shows a refusal beside the field and keeps the number', async () => {
    fakeApi.fail('POST /auth/code', 400, {
      code: 'phone_not_thai',
      fields: { phone: 'phone_not_thai' },
    });

    await submitPhone('+6591234567');

    expect(await screen.findByText('Only Thai mobile numbers can sign in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('+6591234567');
  });

  it('says so when the server is unreachable', async () => {
    fakeApi.disconnect('POST /auth/code');

    await submitPhone();

    expect(await screen.findByText(/We can’t reach Klaijai/)).toBeOnTheScreen();
  });

  it('opens code entry when a code was sent moments ago', async () => {
    fakeApi.fail('POST /auth/code', 429, {
      code: 'code_resend_too_soon',
      details: { retryAt: getInstantAfter(30), expiresAt: getInstantAfter(270) },
    });

    await submitPhone();

    expect(await screen.findByText(/This code expires in 4 min/)).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it.each(['012345', '012 345', '๐๑๒๓๔๕'])('signs a returning user in with %s', async code => {
    fakeApi.tables.user = createUser();
    const { store } = await submitPhone();

    await enterCode(code);

    await waitFor(() => expect(store.getState().session.user).toEqual(createUser()));
  });

  it('shows the remaining attempts after a wrong code', async () => {
    await submitPhone();

    await enterCode('999999');

    expect(await screen.findByText('That code isn’t right. Tries left: 4')).toBeOnTheScreen();
  });

  it('keeps the digits when the server is unreachable', async () => {
    fakeApi.disconnect('POST /auth/verify');
    await submitPhone();

    await enterCode(FAKE_SIGN_IN_CODE);

    await screen.findByText(/We can’t reach Klaijai/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(FAKE_SIGN_IN_CODE);
  });

  it('disables the input while the number is locked', async () => {
    fakeApi.fail('POST /auth/verify', 429, {
      code: 'phone_locked',
      details: { retryAt: getInstantAfter(900) },
    });
    await submitPhone();

    await enterCode('999999');

    expect(await screen.findByText(/You can try again in 1[45] min/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toBeDisabled();
  });

  it('restarts the timers after a new code replaces an expired one', async () => {
    const restoreHandler = fakeApi.respond('POST /auth/code', {
      phone: '+66812345678',
      expiresAt: getInstantAfter(-5),
      resendAt: getInstantAfter(-245),
    });
    await submitPhone();
    await screen.findByText('This code has expired. Ask for a new one.');
    restoreHandler();

    await pressButton('Send a new code');

    expect(await screen.findByText(/You can ask for a new code in/)).toBeOnTheScreen();
  });
});

describe('registration', () => {
  it('creates the account with the chosen role and name', async () => {
    const { store } = await submitPhone();
    await enterCode(FAKE_SIGN_IN_CODE);

    fireEvent.press(await screen.findByRole('radio', { name: /^Elder/ }));
    fireEvent.changeText(screen.getByLabelText('What should we call you?'), ' Malee ');
    await pressButton('Get started');

    await waitFor(() =>
      expect(store.getState().session.user).toMatchObject({ role: 'elder', displayName: 'Malee' }),
    );
  });

  it('asks for a missing role and name', async () => {
    await submitPhone();
    await enterCode(FAKE_SIGN_IN_CODE);

    fireEvent.press(await screen.findByRole('button', { name: 'Get started' }));

    expect(await screen.findByText('Choose the one that fits you')).toBeOnTheScreen();
    expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
  });
});

describe('account in the wrong app', () => {
  it('refuses a relative in the console', async () => {
    await renderComponent(<AuthNavigator />, { role: 'relative', appName: 'console' });

    expect(screen.getByText('This console is for staff only')).toBeOnTheScreen();
  });

  it('lets staff in the phone app sign out', async () => {
    await renderComponent(<AuthNavigator />, { role: 'staff' });

    await pressButton('Use another number');

    expect(await screen.findByText('Start with your mobile number')).toBeOnTheScreen();
  });
});
