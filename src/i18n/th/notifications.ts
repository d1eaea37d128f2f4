import type { notifications as en } from '../en/notifications';

export const notifications: typeof en = {
  title: 'การแจ้งเตือน',
  channelName: 'ความคืบหน้าการดูแลและการเตือน',
  filterLabel: 'แสดง',
  all: 'ทั้งหมด',
  unread: 'ยังไม่อ่าน',
  markAllRead: 'อ่านทั้งหมด',
  markedAllRead: 'ทำเครื่องหมายว่าอ่านแล้วทั้งหมด',
  empty: {
    allTitle: 'ยังไม่มีการแจ้งเตือน',
    allMessage: 'ความคืบหน้าของการจอง การดูแล และการชำระเงินจะแสดงที่นี่',
    unreadTitle: 'อ่านครบแล้ว',
    unreadMessage: 'คุณอ่านการแจ้งเตือนครบทุกรายการแล้ว',
  },
  permission: {
    askTitle: 'ไม่พลาดเรื่องสำคัญ',
    askMessage: 'อนุญาตการแจ้งเตือน เพื่อติดตามการดูแลและรับการเตือนกินยา',
    allow: 'อนุญาตการแจ้งเตือน',
    blockedTitle: 'การแจ้งเตือนปิดอยู่',
    blockedMessage: 'คุณจะไม่ได้รับการแจ้งเตือนและการเตือนกินยา แต่ยังดูความคืบหน้าได้เมื่อเปิดแอป',
    openSettings: 'เปิดการตั้งค่าเครื่อง',
  },
  errors: {},
};
