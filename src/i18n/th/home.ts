import type { home as en } from '../en/home';

export const home: typeof en = {
  greeting: {
    welcome: 'ยินดีต้อนรับ',
    morning: 'สวัสดีตอนเช้า',
    afternoon: 'สวัสดีตอนบ่าย',
    evening: 'สวัสดีตอนเย็น',
  },
  chooseElder: 'เลือกผู้สูงอายุ',
  addElder: 'เพิ่มผู้สูงอายุ',
  scanQr: 'สแกน QR ของผู้สูงอายุ',
  bookFor: 'จองผู้ดูแลให้ {{name}}',
  empty: {
    title: 'คุณกำลังดูแลใครอยู่',
    message: 'เพิ่มข้อมูลครั้งเดียว แล้วจองผู้ดูแล ติดตามการดูแล และจัดตารางยาได้ในที่เดียว',
  },
  noBooking: {
    title: 'ยังไม่มีนัดดูแล',
    message: 'จองผู้ดูแลที่ผ่านการตรวจสอบแล้ว ให้มาดูแลที่บ้านหรือพาไปโรงพยาบาล',
  },
  shortcuts: {
    profile: 'โปรไฟล์',
    wellbeing: 'สุขภาพ',
    emergency: 'บัตรฉุกเฉิน',
  },
  onboarding: {
    title: 'มาเริ่มต้นกันเลย',
    message: 'โปรไฟล์ช่วยให้ผู้ดูแลรู้ว่าต้องไปที่ไหน และดูแลคุณอย่างไร',
    create: 'สร้างโปรไฟล์ของฉัน',
    claim: 'ครอบครัวเพิ่มฉันไว้แล้ว',
    ask: 'ถามผู้ช่วย',
  },
  elder: {
    greeting: 'สวัสดี {{name}}',
    titledGreeting: 'สวัสดี คุณ{{name}}',
    book: 'จองผู้ดูแล',
    myQr: 'QR ของฉัน',
    assistant: 'ผู้ช่วย',
    emergency: 'ฉุกเฉิน 1669',
    profile: 'โปรไฟล์ของฉัน',
    family: 'ครอบครัวของฉัน',
  },
  errors: {},
};
