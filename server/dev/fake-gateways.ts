import type { PushData, PushGateway, SmsGateway } from '../src/gateways/gateways.js';

export class FakeSmsGateway implements SmsGateway {
  private readonly lastTextByPhone = new Map<string, string>();

  async send(phone: string, text: string): Promise<void> {
    this.lastTextByPhone.set(phone, text);
  }

  getLastCode(phone: string): string | undefined {
    return this.lastTextByPhone.get(phone)?.match(/\d{6}/)?.[0];
  }
}

interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

export class FakePushGateway implements PushGateway {
  private readonly pushes: RecordedPush[] = [];
  private readonly userIdByToken = new Map<string, string>();

  async register(userId: string, token: string): Promise<void> {
    this.userIdByToken.set(token, userId);
  }

  async unregister(userId: string, token: string): Promise<void> {
    if (this.userIdByToken.get(token) === userId) this.userIdByToken.delete(token);
  }

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    this.pushes.push({ userId, title, body, data });
  }

  listPushes(userId: string): RecordedPush[] {
    return this.pushes.filter(push => push.userId === userId);
  }

  listTokens(userId: string): string[] {
    return [...this.userIdByToken].filter(([, owner]) => owner === userId).map(([token]) => token);
  }
}
