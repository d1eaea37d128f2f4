import type { staff as en } from '../en/staff';

export const staff: typeof en = {
  sidebar: {
    staff: 'เจ้าหน้าที่',
    signOut: 'ออกจากระบบ',
    countLabel: '{{label}} รอ {{total}} รายการ',
    pages: {
      Attention: 'ต้องดำเนินการ',
      Slips: 'สลิป',
      Bookings: 'การจอง',
      Carers: 'ผู้ดูแล',
      Refunds: 'คืนเงิน',
      Hospitals: 'โรงพยาบาล',
      PaymentExport: 'ส่งออกการชำระเงิน',
      AuditLog: 'บันทึกการใช้งาน',
    },
  },
  errors: {},
};
