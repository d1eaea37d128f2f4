import type { navigation as en } from '../en/navigation';

export const navigation: typeof en = {
  consoleTitle: 'ใกล้ใจ สำหรับเจ้าหน้าที่',
  tabs: {
    Home: 'หน้าหลัก',
    Bookings: 'การจอง',
    Medicines: 'ยา',
    Assistant: 'ผู้ช่วย',
    Jobs: 'งาน',
    Week: 'ตาราง',
    Profile: 'โปรไฟล์',
    Settings: 'ตั้งค่า',
  },
  recovery: {
    title: 'ขออภัย เกิดข้อผิดพลาด',
    message: 'ข้อมูลที่บันทึกไว้ยังอยู่ครบ กรุณาเปิดแอปอีกครั้งเพื่อใช้งานต่อ',
    restart: 'เปิดอีกครั้ง',
  },
  errors: {},
};
