import type { Language } from '../codes/people.codes.js';
import type { ErrorCode } from '../http/error-codes.js';

const en = {
  brand: 'Klaijai',
  otherLanguage: 'ไทย',
  title: 'Delete your Klaijai account',
  erased:
    'We erase your name, phone number, notifications and messages, and every elder profile that only you can access, with its health data and medicines.',
  kept: 'Profiles shared with other relatives stay with them. We keep records of bookings, payments, ratings and consent, without your name or contact details.',
  phoneLabel: 'The mobile number that you sign in with',
  sendCode: 'Send me a code',
  codeLabel: 'The 6-digit code that we sent by SMS',
  warning: 'This can’t be undone.',
  confirm: 'Delete my account for good',
  restart: 'Use another number or get a new code',
  deleted: 'Your account was deleted. Thank you for using Klaijai.',
  noAccount: 'This number has no Klaijai account, so there is nothing to delete.',
  staffAccount: 'A staff account can’t be deleted here. Please call us.',
  support: 'Need help? Call',
  otherError: 'That didn’t work. Please try again in a while, or call us.',
  errors: {
    invalid_input: 'Check what you typed and try again.',
    phone_invalid: 'Enter a 10-digit mobile number, such as 081 234 5678.',
    phone_not_mobile: 'That is a landline. Enter a mobile number.',
    phone_not_thai: 'Enter a Thai mobile number.',
    code_incorrect: 'That code isn’t right. Please check the SMS.',
    code_expired: 'That code has expired. Get a new one.',
    code_resend_too_soon: 'We have just sent a code. Please wait a minute before asking again.',
    phone_locked: 'Too many wrong codes. Please try again later.',
    carer_has_active_job: 'One of your jobs is still open. Please call us.',
    account_has_active_job: 'A booking is still open. Finish, pay for or cancel it first.',
  } satisfies Partial<Record<ErrorCode, string>>,
};

export type PageText = typeof en;

const th: PageText = {
  brand: 'ใกล้ใจ',
  otherLanguage: 'English',
  title: 'ลบบัญชีใกล้ใจ',
  erased:
    'เราจะลบชื่อ เบอร์มือถือ การแจ้งเตือน และข้อความของคุณ รวมถึงโปรไฟล์ผู้สูงอายุที่มีคุณเข้าถึงเพียงคนเดียว พร้อมข้อมูลสุขภาพและรายการยา',
  kept: 'โปรไฟล์ที่ใช้ร่วมกับญาติคนอื่นจะยังอยู่กับญาติ เราเก็บบันทึกการจอง การชำระเงิน คะแนน และความยินยอมไว้ โดยไม่มีชื่อหรือข้อมูลติดต่อของคุณ',
  phoneLabel: 'เบอร์มือถือที่ใช้เข้าสู่ระบบ',
  sendCode: 'ส่งรหัสยืนยัน',
  codeLabel: 'รหัส 6 หลักที่ส่งไปทาง SMS',
  warning: 'เมื่อลบแล้วจะกู้คืนไม่ได้',
  confirm: 'ลบบัญชีถาวร',
  restart: 'เปลี่ยนเบอร์หรือขอรหัสใหม่',
  deleted: 'ลบบัญชีของคุณแล้ว ขอบคุณที่ใช้ใกล้ใจ',
  noAccount: 'เบอร์นี้ไม่มีบัญชีใกล้ใจ จึงไม่มีข้อมูลที่ต้องลบ',
  staffAccount: 'บัญชีเจ้าหน้าที่ลบที่หน้านี้ไม่ได้ กรุณาโทรหาเรา',
  support: 'ต้องการความช่วยเหลือ โทร',
  otherError: 'ทำรายการไม่สำเร็จ กรุณาลองใหม่ภายหลัง หรือโทรหาเรา',
  errors: {
    invalid_input: 'กรุณาตรวจสอบข้อมูลที่กรอกแล้วลองอีกครั้ง',
    phone_invalid: 'กรุณากรอกเบอร์มือถือ 10 หลัก เช่น 081 234 5678',
    phone_not_mobile: 'เบอร์นี้เป็นโทรศัพท์บ้าน กรุณากรอกเบอร์มือถือ',
    phone_not_thai: 'กรุณากรอกเบอร์มือถือของประเทศไทย',
    code_incorrect: 'รหัสไม่ถูกต้อง กรุณาตรวจสอบ SMS อีกครั้ง',
    code_expired: 'รหัสหมดอายุแล้ว กรุณาขอรหัสใหม่',
    code_resend_too_soon: 'เราเพิ่งส่งรหัสไป กรุณารอสักครู่ก่อนขอรหัสใหม่',
    phone_locked: 'กรอกรหัสผิดหลายครั้ง กรุณาลองใหม่ภายหลัง',
    carer_has_active_job: 'คุณยังมีงานที่ไม่สิ้นสุด กรุณาโทรหาเรา',
    account_has_active_job: 'ยังมีการจองที่ไม่สิ้นสุด กรุณารอให้งานเสร็จ ชำระเงิน หรือยกเลิกก่อน',
  },
};

export const PAGE_TEXT: Record<Language, PageText> = { th, en };
