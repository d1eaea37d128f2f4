import type {
  CarerKind,
  CarerStatus,
  Specialty,
  SpokenLanguage,
  Trait,
} from '../../src/codes/carer.codes.js';
import type { HairStyle } from './portrait.js';

export const SEED_AREAS = {
  silom: { province: 'TH-10', lat: 13.7262, lng: 100.5293 },
  nonthaburi: { province: 'TH-12', lat: 13.8591, lng: 100.5217 },
  chonBuri: { province: 'TH-20', lat: 13.3611, lng: 100.9847 },
  khonKaen: { province: 'TH-40', lat: 16.4322, lng: 102.8236 },
  chiangMai: { province: 'TH-50', lat: 18.7883, lng: 98.9853 },
  hatYai: { province: 'TH-90', lat: 7.0084, lng: 100.4747 },
} as const;

interface ProfileOptions {
  area?: keyof typeof SEED_AREAS;
  status?: CarerStatus;
  statusReason?: string;
  licenseDaysRemaining?: number;
}

export type CarerProfile = [
  displayName: string,
  hairStyle: HairStyle,
  kind: CarerKind,
  yearsExperience: number,
  specialties: Specialty[],
  traits: Trait[],
  languagesBesidesThai: SpokenLanguage[],
  options?: ProfileOptions,
];

/** Fictional people. The first is the carer test login. The default is verified, near Silom. */
// prettier-ignore
export const CARER_PROFILES: CarerProfile[] = [
  ['กัญญา ศรีสุข', 'bun', 'nurse', 11, ['diabetes', 'stroke', 'wound_care'], ['vaccinated', 'own_vehicle', 'pet_friendly', 'overnight'], ['english']],
  ['นิตยา พรหมมา', 'sideBun', 'carer', 9, ['dementia', 'companionship'], ['vaccinated', 'overnight'], ['isan']],
  ['วิชัย ทองดี', 'short', 'carer', 6, ['stroke', 'physiotherapy'], ['own_vehicle', 'vaccinated'], []],
  ['อรุณี แก้วมณี', 'bob', 'carer', 12, ['diabetes', 'companionship'], ['pet_friendly', 'vaccinated'], ['english']],
  ['สุดา มั่นคง', 'ponytail', 'carer', 3, ['bedridden'], ['vaccinated'], []],
  ['ปราณี บุญมี', 'bun', 'carer', 15, ['dementia', 'parkinsons'], ['overnight', 'pet_friendly'], ['northern_thai']],
  ['ธนากร ใจดี', 'parted', 'carer', 4, ['physiotherapy', 'post_surgery'], ['own_vehicle'], ['english']],
  ['จันทร์เพ็ญ สายทอง', 'long', 'carer', 8, ['bedridden', 'tube_feeding'], ['vaccinated', 'overnight', 'own_vehicle'], ['isan', 'khmer']],
  ['มยุรี แซ่ลิ้ม', 'bob', 'carer', 7, ['companionship', 'diabetes'], ['vaccinated', 'pet_friendly'], ['chinese']],
  ['ลำดวน คำแสน', 'sideBun', 'carer', 18, ['palliative', 'bedridden'], ['overnight'], ['isan']],
  ['ซาฟีนา ยูโซะ', 'long', 'carer', 5, ['dementia'], ['vaccinated'], ['malay', 'southern_thai']],
  ['น้ำฝน อินทร์แก้ว', 'ponytail', 'carer', 2, ['companionship'], ['vaccinated', 'pet_friendly'], ['burmese', 'northern_thai']],
  ['รัตนา วงศ์สวัสดิ์', 'bun', 'nursing_assistant', 10, ['stroke', 'tube_feeding'], ['vaccinated', 'overnight'], []],
  ['สมพงษ์ รักษาวงศ์', 'short', 'nursing_assistant', 8, ['physiotherapy', 'parkinsons'], ['own_vehicle', 'vaccinated'], ['southern_thai']],
  ['พิมพ์ชนก เจริญสุข', 'long', 'nursing_assistant', 4, ['post_surgery', 'wound_care'], ['vaccinated', 'pet_friendly'], ['english']],
  ['วาสนา ดวงแก้ว', 'bob', 'nursing_assistant', 13, ['dementia', 'bedridden'], ['overnight'], ['isan']],
  ['อัญชลี ตั้งตรงจิตร', 'sideBun', 'nursing_assistant', 6, ['diabetes'], ['vaccinated', 'own_vehicle'], ['chinese', 'english']],
  ['ณัฐวุฒิ ปานทอง', 'parted', 'nursing_assistant', 3, ['post_surgery'], ['own_vehicle', 'pet_friendly'], []],
  ['ศิริพร จันทรา', 'ponytail', 'nurse', 16, ['palliative', 'wound_care', 'tube_feeding'], ['vaccinated', 'overnight'], ['english']],
  ['เบญจมาศ สุวรรณโชติ', 'bob', 'nurse', 9, ['stroke', 'post_surgery'], ['vaccinated', 'own_vehicle'], ['southern_thai', 'english']],
  ['กิตติพงศ์ นาคประเสริฐ', 'parted', 'nurse', 7, ['diabetes', 'wound_care'], ['vaccinated', 'own_vehicle', 'pet_friendly'], ['english']],
  ['ดวงใจ ภูมิพัฒน์', 'bun', 'nurse', 21, ['dementia', 'parkinsons', 'palliative'], ['overnight'], ['isan']],
  ['ชลธิชา เลิศวิไล', 'long', 'nurse', 5, ['post_surgery'], ['vaccinated'], ['chinese'], { licenseDaysRemaining: 12 }],
  ['บุษบา นิลรัตน์', 'sideBun', 'carer', 6, ['stroke', 'companionship'], ['vaccinated', 'own_vehicle'], [], { area: 'nonthaburi' }],
  ['ประเสริฐ ชื่นบาน', 'short', 'nursing_assistant', 11, ['bedridden'], ['vaccinated', 'own_vehicle'], [], { area: 'chonBuri' }],
  ['บัวผัน ศรีวิลัย', 'bun', 'carer', 14, ['dementia', 'diabetes'], ['overnight', 'vaccinated'], ['isan'], { area: 'khonKaen' }],
  ['สุภาพร โคตรวงษ์', 'ponytail', 'nurse', 12, ['stroke', 'tube_feeding'], ['vaccinated', 'own_vehicle'], ['isan'], { area: 'khonKaen' }],
  ['ฟองจันทร์ ไชยวงค์', 'sideBun', 'carer', 10, ['companionship', 'parkinsons'], ['pet_friendly', 'vaccinated'], ['northern_thai'], { area: 'chiangMai' }],
  ['เอกชัย ปัญญาดี', 'parted', 'nurse', 6, ['wound_care', 'post_surgery'], ['own_vehicle', 'vaccinated'], ['northern_thai', 'english'], { area: 'chiangMai' }],
  ['นูรียา หมัดอาดัม', 'long', 'nursing_assistant', 7, ['diabetes', 'bedridden'], ['vaccinated'], ['malay', 'southern_thai'], { area: 'hatYai' }],
  ['แพรวา สมบูรณ์', 'bob', 'carer', 1, ['companionship'], ['vaccinated', 'pet_friendly'], ['english']],
  ['ภูริ อ่อนละมุน', 'short', 'nursing_assistant', 2, ['physiotherapy'], ['vaccinated'], []],
  ['ธิดารัตน์ มีสุข', 'ponytail', 'nurse', 3, ['diabetes'], ['vaccinated'], ['english']],
  ['สายใจ เพชรรัตน์', 'bun', 'carer', 4, ['dementia'], ['overnight'], ['southern_thai'], { status: 'pending' }],
  ['วรรณิศา กลิ่นหอม', 'long', 'nurse', 8, ['wound_care', 'palliative'], ['vaccinated', 'own_vehicle'], ['english'], { status: 'pending' }],
  ['อนุชา พึ่งบุญ', 'parted', 'nursing_assistant', 5, ['stroke'], ['own_vehicle'], ['isan'], { status: 'pending' }],
  ['จิราพร ยอดคำ', 'bob', 'carer', 2, ['companionship'], ['pet_friendly'], ['northern_thai'], { status: 'pending', area: 'chiangMai' }],
  ['มานพ สุขเกษม', 'short', 'carer', 5, ['bedridden'], ['own_vehicle'], [], { status: 'suspended', statusReason: 'ไม่มาตามนัดสองครั้งโดยไม่แจ้งล่วงหน้า' }],
  ['เรณู ทับทิม', 'sideBun', 'nursing_assistant', 9, ['tube_feeding'], ['vaccinated'], [], { status: 'suspended', statusReason: 'พักงานระหว่างตรวจสอบเรื่องร้องเรียน' }],
  ['สุรีย์ พวงมาลัย', 'ponytail', 'carer', 1, ['companionship'], [], [], { status: 'rejected', statusReason: 'ชื่อในเอกสารไม่ตรงกับบัตรประชาชน' }],
];
