import type { CurrentUser } from '../../src/auth/sessions.service.js';
import type { Sex } from '../../src/codes/people.codes.js';
import type { Transaction } from '../../src/database/transaction.js';
import { createElder } from '../../src/elders/elders.service.js';
import { users } from '../../src/users/users.tables.js';

export interface SeedFamily {
  relative: CurrentUser;
  elderId: string;
}

const PEOPLE: [relativeName: string, elderName: string, sex: Sex, address: string][] = [
  ['ณัฐพล ใจดี', 'บุญมี ใจดี', 'male', '118 ถนนจันทน์ แขวงทุ่งวัดดอน เขตสาทร'],
  ['ศิริพร แสงทอง', 'ทองใบ แสงทอง', 'female', '27 ซอยสวนพลู 3 แขวงทุ่งมหาเมฆ เขตสาทร'],
  ['ธนกร รัตนกุล', 'ประยูร รัตนกุล', 'male', '9/14 ถนนเจริญกรุง แขวงสี่พระยา เขตบางรัก'],
  ['วิภา มั่นคง', 'สมศรี มั่นคง', 'female', '203 ถนนพระราม 4 แขวงรองเมือง เขตปทุมวัน'],
  ['กิตติ พงษ์ไพบูลย์', 'เฉลิม พงษ์ไพบูลย์', 'male', '55 ซอยเย็นอากาศ แขวงช่องนนทรี เขตยานนาวา'],
  ['อรอุมา สุขเจริญ', 'ละเอียด สุขเจริญ', 'female', '71/2 ถนนเจริญนคร แขวงคลองต้นไทร เขตคลองสาน'],
  ['ปิยะ ธรรมรักษ์', 'อำไพ ธรรมรักษ์', 'female', '14 ซอยร่วมฤดี แขวงลุมพินี เขตปทุมวัน'],
  ['จิราพร เลิศวิไล', 'สวัสดิ์ เลิศวิไล', 'male', '330 ถนนสาธุประดิษฐ์ แขวงบางโพงพาง เขตยานนาวา'],
  ['สุเมธ อินทร์แก้ว', 'จำเนียร อินทร์แก้ว', 'female', '8 ถนนทรงวาด แขวงจักรวรรดิ เขตสัมพันธวงศ์'],
  ['นภัสสร วัฒนศิริ', 'วิเชียร วัฒนศิริ', 'male', '96 ถนนกรุงธนบุรี แขวงบางลำภูล่าง เขตคลองสาน'],
];

/** Families other than the test logins'. They fill the staff queues and write the reviews. */
export async function seedCustomers(transaction: Transaction): Promise<SeedFamily[]> {
  const families: SeedFamily[] = [];
  for (const [index, [displayName, name, sex, address]] of PEOPLE.entries()) {
    const relative = {
      id: `00000000-0000-4000-8000-000000000${200 + index}`,
      phone: `+66830000${200 + index}`,
      role: 'relative',
      displayName,
      language: 'th',
    } as const;
    const elderId = `00000000-0000-4000-8000-000000000${300 + index}`;
    await transaction.database
      .insert(users)
      .values({ ...relative, createdAt: transaction.clock.now() });
    await createElder(transaction, relative, {
      id: elderId,
      name,
      birthDate: `${1938 + index}-06-${10 + index}`,
      sex,
      address,
      province: 'TH-10',
      pin: { lat: 13.71 + (index % 4) * 0.008, lng: 100.51 + index * 0.004 },
      health: {
        conditions: index % 2 === 0 ? ['hypertension'] : ['diabetes', 'knee_osteoarthritis'],
        otherConditions: [],
        drugAllergies: [],
        bloodGroup: 'unknown',
        rhFactor: 'unknown',
        selfCareLevel: 'partial',
        devices: index % 3 === 0 ? ['walker'] : ['cane'],
        otherDevices: [],
      },
      consent: { basis: 'elder_agreed', wordingVersion: '2027-01' },
    });
    families.push({ relative, elderId });
  }
  return families;
}
