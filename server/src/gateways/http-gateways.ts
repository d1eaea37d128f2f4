import { createHmac } from 'node:crypto';
import type { Clock } from '../time/clock.js';
import type { PushData, PushGateway, SmsGateway } from './gateways.js';

interface WebhookOptions {
  url: string;
  secret: string;
  timeoutSeconds: number;
  clock: Clock;
}

/** Posts signed JSON to the operator's URL, and throws unless it answers 2xx in time. */
async function postSignedJson(options: WebhookOptions, payload: object): Promise<void> {
  const body = JSON.stringify(payload);
  const timestamp = String(Math.floor(options.clock.now().getTime() / 1000));
  const signature = createHmac('sha256', options.secret)
    .update(`${timestamp}.${body}`)
    .digest('hex');

  const response = await fetch(options.url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Klaijai-Timestamp': timestamp,
      'X-Klaijai-Signature': `sha256=${signature}`,
    },
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(options.timeoutSeconds * 1000),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The gateway answered with status ${response.status}`);
}

export class HttpSmsGateway implements SmsGateway {
  constructor(private readonly options: WebhookOptions) {}

  send(phone: string, text: string): Promise<void> {
    return postSignedJson(this.options, { type: 'sms.send', phone, text });
  }
}

export class HttpPushGateway implements PushGateway {
  constructor(private readonly options: WebhookOptions) {}

  register(userId: string, token: string): Promise<void> {
    return postSignedJson(this.options, { type: 'push.register', userId, token });
  }

  unregister(userId: string, token: string): Promise<void> {
    return postSignedJson(this.options, { type: 'push.unregister', userId, token });
  }

  send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    return postSignedJson(this.options, { type: 'push.send', userId, title, body, data });
  }
}
