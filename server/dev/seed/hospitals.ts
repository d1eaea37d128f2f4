import { eq } from 'drizzle-orm';
import type { Province } from '../../src/codes/province.codes.js';
import type { Transaction } from '../../src/database/transaction.js';
import { getHospitalNameKey } from '../../src/hospitals/hospital-name.js';
import { hospitals } from '../../src/hospitals/hospitals.tables.js';

export const SEED_HOSPITAL_IDS = {
  lerdsin: '00000000-0000-4000-8000-000000000021',
  siriraj: '00000000-0000-4000-8000-000000000022',
  chulalongkorn: '00000000-0000-4000-8000-000000000023',
};

type SeedHospital = [nameTh: string, nameEn: string, province: Province, id?: string];

// No row has a code, so an import matches each one by its Thai name and province.
const SEED_HOSPITALS: SeedHospital[] = [
  ['เลิดสิน', 'Lerdsin', 'TH-10', SEED_HOSPITAL_IDS.lerdsin],
  ['ศิริราช', 'Siriraj', 'TH-10', SEED_HOSPITAL_IDS.siriraj],
  ['จุฬาลงกรณ์ สภากาชาดไทย', 'King Chulalongkorn Memorial', 'TH-10', SEED_HOSPITAL_IDS.chulalongkorn],
  ['รามาธิบดี มหาวิทยาลัยมหิดล', 'Ramathibodi', 'TH-10'],
  ['ราชวิถี', 'Rajavithi', 'TH-10'],
  ['พระมงกุฎเกล้า', 'Phramongkutklao', 'TH-10'],
  ['ตำรวจ', 'Police General', 'TH-10'],
  ['ตากสิน', 'Taksin', 'TH-10'],
  ['เจริญกรุงประชารักษ์', 'Charoenkrung Pracharak', 'TH-10'],
  ['สมุทรปราการ', 'Samut Prakan', 'TH-11'],
  ['พระนั่งเกล้า', 'Phra Nang Klao', 'TH-12'],
  ['ธรรมศาสตร์เฉลิมพระเกียรติ', 'Thammasat University', 'TH-13'],
  ['พระนครศรีอยุธยา', 'Phra Nakhon Si Ayutthaya', 'TH-14'],
  ['ชลบุรี', 'Chon Buri', 'TH-20'],
  ['ระยอง', 'Rayong', 'TH-21'],
  ['พระปกเกล้า', 'Phrapokklao', 'TH-22'],
  ['มหาราชนครราชสีมา', 'Maharat Nakhon Ratchasima', 'TH-30'],
  ['สรรพสิทธิประสงค์', 'Sunpasitthiprasong', 'TH-34'],
  ['ขอนแก่น', 'Khon Kaen', 'TH-40'],
  ['อุดรธานี', 'Udon Thani', 'TH-41'],
  ['นครพิงค์', 'Nakornping', 'TH-50'],
  ['ลำปาง', 'Lampang', 'TH-52'],
  ['เชียงรายประชานุเคราะห์', 'Chiang Rai Prachanukroh', 'TH-57'],
  ['พุทธชินราช', 'Buddhachinaraj', 'TH-65'],
  ['ราชบุรี', 'Ratchaburi', 'TH-70'],
  ['หัวหิน', 'Hua Hin', 'TH-77'],
  ['มหาราชนครศรีธรรมราช', 'Maharaj Nakhon Si Thammarat', 'TH-80'],
  ['วชิระภูเก็ต', 'Vachira Phuket', 'TH-83'],
  ['สุราษฎร์ธานี', 'Surat Thani', 'TH-84'],
  ['หาดใหญ่', 'Hat Yai', 'TH-90'],
];

/** Reuses the hospitals of a list that was imported before the first start. */
export async function seedHospitals({ database }: Transaction): Promise<void> {
  const storedHospitals = await database.select().from(hospitals);
  for (const [nameTh, nameEn, province, id] of SEED_HOSPITALS) {
    const hospital = { id, nameTh: `โรงพยาบาล${nameTh}`, nameEn: `${nameEn} Hospital`, province };
    const nameKey = getHospitalNameKey(hospital);
    const stored = storedHospitals.find(other => getHospitalNameKey(other) === nameKey);
    if (!stored) await database.insert(hospitals).values(hospital);
    else if (id) await database.update(hospitals).set({ id }).where(eq(hospitals.id, stored.id));
  }
}
