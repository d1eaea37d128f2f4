import { expect, it } from 'vitest';
import {
  createFamily,
  createRelative,
  createStaff,
  insertBooking,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const postForm = (action, form) =>
  server.request().post(`/delete-account/${action}?language=en`).type('form').send(form);
const getAccountStatus = async user => (await server.request(user).get('/me')).status;

async function submitDeletion(phone) {
  await postForm('code', { phone });
  return postForm('confirm', { phone, code: server.smsGateway.getLastCode(phone) });
}

it.each([
  ['th', 'ลบบัญชีใกล้ใจ'],
  ['en-GB', 'Delete your Klaijai account'],
])('opens without sign-in in the browser language %s', async (language, expectedTitle) => {
  const { text } = await server.request().get('/delete-account').set('Accept-Language', language);

  expect(text).toContain(expectedTitle);
});

it('deletes the account of a verified number', async () => {
  const relative = await createRelative(server);

  const { text } = await submitDeletion(relative.phone);

  expect(text).toContain('Your account was deleted');
  expect(await getAccountStatus(relative)).toBe(401);
});

it('keeps the account when the code is incorrect', async () => {
  const relative = await createRelative(server);
  await postForm('code', { phone: relative.phone });
  const code = server.smsGateway.getLastCode(relative.phone) === '000000' ? '111111' : '000000';

  const { text } = await postForm('confirm', { phone: relative.phone, code });

  expect(text).toContain('That code isn’t right');
  expect(await getAccountStatus(relative)).toBe(200);
});

it('explains that an active booking blocks deletion', async () => {
  const family = await createFamily(server);
  await insertBooking(server, family);

  expect((await submitDeletion(family.relative.phone)).text).toContain('A booking is still open');
});

it('keeps a staff account', async () => {
  const staff = await createStaff(server);

  await submitDeletion(staff.phone);

  expect(await getAccountStatus(staff)).toBe(200);
});

it('does not reflect typed markup', async () => {
  const { text } = await postForm('confirm', { phone: '"><b>x</b>', code: '123456' });

  expect(text).not.toContain('<b>x</b>');
});
