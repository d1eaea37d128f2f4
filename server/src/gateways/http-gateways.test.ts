import { createHmac } from 'node:crypto';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { FixedClock } from '../../dev/clocks.js';
import { GatewayReceiver } from '../../dev/gateway-receiver.js';
import { HttpPushGateway, HttpSmsGateway } from './http-gateways.js';

const SECRET = 's'.repeat(32);
let receiver;
let options;

beforeEach(async () => {
  receiver = new GatewayReceiver();
  const clock = new FixedClock(new Date(1_800_000_000_000));
  options = { url: await receiver.start(), secret: SECRET, timeoutSeconds: 30, clock };
});
afterEach(() => receiver.stop());

const listPayloads = () => receiver.acceptedRequests.map(request => JSON.parse(request.body));

it('posts an SMS as JSON', async () => {
  await new HttpSmsGateway(options).send('+66812345678', 'สวัสดี');

  expect(listPayloads()).toEqual([{ type: 'sms.send', phone: '+66812345678', text: 'สวัสดี' }]);
});

it('signs the timestamp and the body', async () => {
  await new HttpSmsGateway(options).send('+66812345678', 'สวัสดี');

  const [{ headers, body }] = receiver.acceptedRequests;
  const expectedSignature = createHmac('sha256', SECRET).update(`1800000000.${body}`).digest('hex');
  expect(headers).toMatchObject({
    'x-klaijai-timestamp': '1800000000',
    'x-klaijai-signature': `sha256=${expectedSignature}`,
  });
});

it('posts each push operation with its type', async () => {
  const gateway = new HttpPushGateway(options);
  const data = { screen: 'home', notificationId: 'n1' };

  await gateway.register('u1', 't1');
  await gateway.send('u1', 'Title', 'Body', data);
  await gateway.unregister('u1', 't1');

  expect(listPayloads()).toEqual([
    { type: 'push.register', userId: 'u1', token: 't1' },
    { type: 'push.send', userId: 'u1', title: 'Title', body: 'Body', data },
    { type: 'push.unregister', userId: 'u1', token: 't1' },
  ]);
});

it('rejects when the receiver answers 500', async () => {
  receiver.behavior = 'fail';

  await expect(new HttpSmsGateway(options).send('+66812345678', 'x')).rejects.toThrow('status 500');
});

it('rejects when the receiver does not answer in time', async () => {
  receiver.behavior = 'hang';
  const gateway = new HttpSmsGateway({ ...options, timeoutSeconds: 0.05 });

  await expect(gateway.send('+66812345678', 'x')).rejects.toThrow('timeout');
});
