import type { emergency as en } from '../en/emergency';

export const emergency: typeof en = {
  title: 'บัตรฉุกเฉิน',
  description: 'โทร 1669 ข้อมูลยา และเบอร์ญาติ',
  call: 'โทร 1669',
  callIfUrgent: 'ฉุกเฉิน โทร 1669',
  callHint: 'รถพยาบาล โทรฟรี 24 ชม.',
  address: 'บอกที่อยู่นี้เมื่อโทร 1669',
  coordinates: 'พิกัด {{latitude}}, {{longitude}}',
  medicines: 'ยาที่ใช้อยู่',
  noMedicines: 'ไม่มียาที่บันทึกไว้',
  contacts: 'ครอบครัว',
  noContacts: 'ยังไม่มีญาติคนอื่นเชื่อมบัญชี',
  incident: {
    action: 'แจ้งเหตุ',
    description: 'แจ้งครอบครัวและเจ้าหน้าที่ทันที',
    callFirst: 'หากอาจเป็นอันตรายถึงชีวิต ให้โทร 1669 ก่อน',
    kind: 'เกิดอะไรขึ้น',
    kindRequired: 'กรุณาเลือกเหตุที่เกิดขึ้น',
    note: 'รายละเอียด',
    send: 'แจ้งครอบครัวและเจ้าหน้าที่',
    sent: 'แจ้งครอบครัวและเจ้าหน้าที่แล้ว',
    title: 'แจ้งเหตุ: {{kind}}',
    open: 'เจ้าหน้าที่ได้รับแจ้งแล้ว',
    resolved: 'จากเจ้าหน้าที่: {{resolution}}',
  },
  errors: {},
};
