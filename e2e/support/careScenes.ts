import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { NewElder } from '../../src/api/generated';
import { signIn, type Account } from './api';
import type { OpenApp, OpenOptions } from './fixtures';
import { waitForText } from './scenes';
import { pressButton } from './screen';

export interface Tools {
  openApp: OpenApp;
  t: TFunction;
}

export const LONG_MEDICINE_NAME =
  'โลซาร์แทนโพแทสเซียมและไฮโดรคลอโรไทอะไซด์ 100/12.5 มก. (Losartan/HCTZ)';

export const LONG_NOTE =
  'คุณยายเวียนศีรษะเล็กน้อยตอนลุกจากเตียง นั่งพักสิบนาทีแล้วดีขึ้น กินข้าวต้มได้ครึ่งชาม ดื่มน้ำได้ดี ญาติช่วยดูเรื่องรองเท้าที่พื้นลื่นด้วยนะคะ';

export const LONG_ELDER: Partial<NewElder> = {
  name: 'หม่อมราชวงศ์ศรีสุวรรณพิมลพรรณ ณ ป้อมเพชรวิเศษไชยชาญ',
  address:
    '1888/245 หมู่บ้านเศรษฐสิริ พัฒนาการ ซอยกรุงเทพกรีฑา 37 แยก 12 ถนนกรุงเทพกรีฑา แขวงทับช้าง เขตสะพานสูง',
};

/** Opens `path` as `user`, which is an account or the phone number of a seeded login. */
export async function openAs(
  { openApp }: Tools,
  user: Account | string,
  path: string,
  options?: OpenOptions,
): Promise<Page> {
  return openApp(typeof user === 'string' ? await signIn(user) : user, { path, ...options });
}

export async function pressUntilText(page: Page, name: string, text: string): Promise<Page> {
  await pressButton(page, name);
  return waitForText(page, text);
}
