import type { ScreenTarget } from '../codes/screen-target.js';

export interface SmsGateway {
  send(phone: string, text: string): Promise<void>;
}

export interface PushData extends ScreenTarget {
  /** Identifies the push across retries. */
  notificationId: string;
}

export interface PushGateway {
  register(userId: string, token: string): Promise<void>;
  unregister(userId: string, token: string): Promise<void>;
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}
