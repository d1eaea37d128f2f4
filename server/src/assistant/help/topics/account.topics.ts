import type { HelpTopicGroup } from '../topic.js';

export const ACCOUNT_TOPICS = {
  sign_in: {
    title: { en: "What if I can't sign in?", th: 'เข้าสู่ระบบไม่ได้ต้องทำอย่างไร' },
    examples: `the OTP didn't arrive | I didn't get the code | forgot my password | my number is locked
      | how do I sign up | can I register with a foreign number | entered the wrong code too many times | resend the SMS
      | create an account | ไม่ได้รับรหัส | ใช้เบอร์ต่างประเทศสมัครได้ไหม | the code expired
      | the OTP is wrong or expired | how do I log in | can't log in | do I need a password or email
      | how long is the code valid | it says my number is invalid | my account is locked
      | should I register as a relative or an elder | สมัครยังไง | ขอรหัสใหม่ | รหัสไม่มา | เข้าแอปไม่ได้ | ลืมรหัสผ่าน`,
    formatAnswer: ({
      signInCodeLifetimeMinutes,
      signInResendSeconds,
      signInMaxAttempts,
      signInLockMinutes,
    }) => ({
      en: `There is no password: we text a code to your Thai mobile number. It lasts ${signInCodeLifetimeMinutes} minutes, and you can ask for another after ${signInResendSeconds} seconds. After ${signInMaxAttempts} wrong tries the number is locked for ${signInLockMinutes} minutes. Landlines and foreign numbers don't work.`,
      th: `ไม่ต้องใช้รหัสผ่านค่ะ เราจะส่งรหัสทาง SMS ไปที่เบอร์มือถือไทย รหัสมีอายุ ${signInCodeLifetimeMinutes} นาที และขอใหม่ได้หลัง ${signInResendSeconds} วินาที หากกรอกผิด ${signInMaxAttempts} ครั้ง เบอร์จะถูกล็อก ${signInLockMinutes} นาที เบอร์บ้านและเบอร์ต่างประเทศใช้ไม่ได้`,
    }),
    relatedTopicIds: ['change_phone', 'contact_support'],
  },
  change_phone: {
    title: { en: 'What if I change my phone or number?', th: 'เปลี่ยนเครื่องหรือเปลี่ยนเบอร์ต้องทำอย่างไร' },
    examples: `change my phone number | I got a new phone | I lost my phone | move my account to a new number
      | change my display name | มือถือหาย | ได้เบอร์ใหม่ | เปลี่ยนชื่อบัญชี | will I lose my data if I switch phones
      | use the app on two phones | update my mobile number | I changed my SIM | เปลี่ยนเครื่องข้อมูลหายไหม
      | แก้ชื่อตัวเอง | ย้ายบัญชีไปเบอร์ใหม่ | I have a new number`,
    formatAnswer: ({ supportPhone }) => ({
      en: `On a new phone, sign in with the same number and everything is there. You can change your name in Settings, but not your number. A relative can sign up with the new number and link to the elder again before deleting the old account. If your phone is lost, call ${supportPhone}.`,
      th: `หากเปลี่ยนเครื่อง เข้าสู่ระบบด้วยเบอร์เดิม ข้อมูลจะอยู่ครบค่ะ ชื่อแก้ได้ในหน้าตั้งค่า ส่วนเบอร์เปลี่ยนไม่ได้ ญาติสมัครด้วยเบอร์ใหม่และเชื่อมกับผู้สูงอายุอีกครั้งได้ก่อนลบบัญชีเดิม หากโทรศัพท์หาย โทร ${supportPhone}`,
    }),
    screen: 'settings',
    relatedTopicIds: ['sign_in', 'invite_relative'],
  },
  sign_out: {
    title: { en: 'How do I sign out?', th: 'ออกจากระบบอย่างไร' },
    examples: `log out of the app | switch to another account | where is log out | what happens when I sign out
      | สลับบัญชี`,
    formatAnswer: () => ({
      en: 'Open Settings and tap “Sign out”. This removes your data and medicine reminders from this phone. Your account stays as it is.',
      th: 'ไปที่ “ตั้งค่า” แล้วแตะ “ออกจากระบบ” ค่ะ ข้อมูลและการเตือนกินยาจะถูกลบออกจากเครื่องนี้ ส่วนบัญชียังอยู่เหมือนเดิม',
    }),
    screen: 'settings',
    relatedTopicIds: ['sign_in', 'delete_account'],
  },
  language: {
    title: { en: 'How do I change the language?', th: 'เปลี่ยนภาษาอย่างไร' },
    examples: `switch the app to English | is the app available in Thai | language settings | ตั้งค่าเป็นภาษาไทย
      | which languages does the app support | the app is in the wrong language | can the menus be in English
      | มีภาษาอังกฤษไหม`,
    formatAnswer: () => ({
      en: 'Open Settings and choose Thai or English. Screens and notifications change with it. I always reply in the language of your question.',
      th: 'ไปที่ “ตั้งค่า” แล้วเลือกภาษาไทยหรืออังกฤษค่ะ หน้าจอและการแจ้งเตือนจะเปลี่ยนตาม ส่วนผู้ช่วยจะตอบเป็นภาษาเดียวกับที่ถาม',
    }),
    screen: 'settings',
    relatedTopicIds: ['text_size', 'notifications'],
  },
  text_size: {
    title: { en: 'How do I make the text bigger?', th: 'ปรับตัวหนังสือให้ใหญ่ขึ้นอย่างไร' },
    examples: `the font is too small for mum to read | change the text size | can't read the text
      | ตัวอักษรเล็ก อ่านไม่ออก มองไม่เห็น | mum can't see the screen well | make it bigger | larger letters
      | increase the font | easier to read for old eyes | เพิ่มขนาดตัวอักษร | สายตาไม่ดี อ่านยาก`,
    formatAnswer: () => ({
      en: "Open Settings and choose a larger text size. The app also follows the text size in your phone's own settings.",
      th: 'ไปที่ “ตั้งค่า” แล้วเลือกขนาดตัวอักษรที่ใหญ่ขึ้นค่ะ แอปปรับตามขนาดตัวอักษรที่ตั้งไว้ในเครื่องด้วย',
    }),
    screen: 'settings',
    relatedTopicIds: ['language', 'notifications'],
  },
  notifications: {
    title: { en: 'How do I turn notifications on or off?', th: 'เปิดหรือปิดการแจ้งเตือนอย่างไร' },
    examples: `I'm not getting notifications | too many alerts | notification settings
      | where are my old notifications | แอปไม่แจ้งเตือน | ปิดเสียงแจ้งเตือน | mute notifications | enable alerts
      | I denied notification permission | choose which alerts I get | ตั้งค่าแจ้งเตือน | ไม่ได้รับแจ้งเตือน`,
    formatAnswer: () => ({
      en: "In Settings, tap “Notifications” to choose what alerts you. Urgent alerts, such as a late carer, can't be turned off. If none arrive, allow notifications for Klaijai in your phone's settings. The bell on the home screen keeps the list.",
      th: 'ไปที่ “ตั้งค่า” แล้วแตะ “การแจ้งเตือน” เพื่อเลือกเรื่องที่ต้องการให้เตือนค่ะ เรื่องเร่งด่วน เช่น ผู้ดูแลมาสาย จะปิดไม่ได้ หากไม่ได้รับเลย ให้อนุญาตการแจ้งเตือนของใกล้ใจในการตั้งค่าเครื่อง และดูย้อนหลังได้ที่รูปกระดิ่งในหน้าหลัก',
    }),
    screen: 'settings',
    relatedTopicIds: ['dose_reminders', 'track_job'],
  },
  offline: {
    title: { en: 'Does the app work offline?', th: 'ไม่มีอินเทอร์เน็ตใช้แอปได้ไหม' },
    examples: `no internet | why does it say offline | can I book without a signal | เน็ตหลุด
      | do I need internet | what works without a connection | the signal is bad at mum's house | ต้องใช้เน็ตไหม
      | ขึ้นว่าออฟไลน์`,
    formatAnswer: () => ({
      en: 'Without internet you can still read what the app last loaded and open the emergency card, and medicine reminders still ring. Booking, paying and other changes need a connection.',
      th: 'เมื่อไม่มีอินเทอร์เน็ต ยังดูข้อมูลที่โหลดไว้ล่าสุดและเปิดบัตรฉุกเฉินได้ การเตือนกินยาก็ยังทำงานค่ะ ส่วนการจอง ชำระเงิน และแก้ไขข้อมูลต้องเชื่อมต่อก่อน',
    }),
    relatedTopicIds: ['emergency_card', 'track_job'],
  },
  privacy: {
    title: { en: 'Who can see our health data?', th: 'ใครเห็นข้อมูลสุขภาพได้บ้าง' },
    examples: `is my data safe | do you sell or share my information | who viewed mum's profile
      | can the carer still see the profile after the job | privacy policy | withdraw consent | why do you need consent
      | ข้อมูลส่วนตัวจะรั่วไหม | is health information encrypted | what can the carer see
      | how is my data stored and used | can staff see our information | is the app secure | access log | PDPA
      | ใครเปิดดูข้อมูลแม่บ้าง | เก็บข้อมูลอะไรบ้าง | ถอนความยินยอม`,
    formatAnswer: () => ({
      en: 'The elder and linked relatives can. So can a carer, from accepting a job until it is done, and our staff, to solve problems. Health data is encrypted and used only for the service. Each view by a carer or our staff is recorded: see “Privacy and your data” in Settings. You can withdraw consent there, which erases the health profile.',
      th: 'ผู้สูงอายุและญาติที่เชื่อมบัญชีเห็นได้ ผู้ดูแลเห็นตั้งแต่รับงานจนจบงาน และเจ้าหน้าที่เปิดดูได้เพื่อแก้ปัญหาค่ะ ข้อมูลสุขภาพถูกเข้ารหัสและใช้เพื่อให้บริการเท่านั้น ดูได้ที่ “ข้อมูลส่วนบุคคล” ในหน้าตั้งค่าว่าผู้ดูแลหรือเจ้าหน้าที่คนใดเปิดดูบ้าง และถอนความยินยอมได้ที่หน้าเดียวกัน ซึ่งจะลบข้อมูลสุขภาพออก',
    }),
    screen: 'privacy',
    relatedTopicIds: ['export_data', 'delete_account'],
  },
  export_data: {
    title: { en: 'How do I get a copy of my data?', th: 'ขอสำเนาข้อมูลของฉันอย่างไร' },
    examples: `export my data | download all my information as a file | back up my records | สำรองข้อมูล
      | download everything you have about me | request my personal data | get all mum's records in a file | ส่งออกข้อมูล`,
    formatAnswer: () => ({
      en: 'In Settings, open “Privacy and your data” and tap “Export my data”. You get one file to save or share, without photos or slips. It is not encrypted, so keep it somewhere safe.',
      th: 'ไปที่ “ตั้งค่า” เปิด “ข้อมูลส่วนบุคคล” แล้วแตะ “ส่งออกข้อมูลของฉัน” ค่ะ จะได้ไฟล์เดียวที่เก็บไว้หรือส่งต่อได้ โดยไม่รวมรูปและสลิป ไฟล์ไม่ได้เข้ารหัส จึงควรเก็บไว้ในที่ปลอดภัย',
    }),
    screen: 'privacy',
    relatedTopicIds: ['privacy', 'delete_account'],
  },
  delete_account: {
    title: { en: 'How do I delete my account?', th: 'ลบบัญชีอย่างไร' },
    examples: `close my account permanently | erase all my data | cancel my membership
      | I want to stop using the app | ปิดบัญชี | เลิกใช้แอปถาวร | what happens to my data if I delete my account
      | why can't I delete my account | unsubscribe | ลบข้อมูลของฉันทั้งหมด | ไม่ใช้แอปแล้ว ลบบัญชี`,
    formatAnswer: () => ({
      en: 'Open Settings and tap “Delete account”. This erases your personal data for good, and any profile that only you have. Profiles that others share are kept, and payment records are kept without your name. If you alone look after an elder with an open booking, finish and pay for it, or cancel it, first.',
      th: 'ไปที่ “ตั้งค่า” แล้วแตะ “ลบบัญชี” ค่ะ ข้อมูลส่วนตัวและโปรไฟล์ที่มีคุณคนเดียวจะถูกลบถาวร โปรไฟล์ที่ใช้ร่วมกับคนอื่นยังอยู่ และรายการชำระเงินจะเก็บไว้โดยไม่ระบุตัวตน หากคุณดูแลผู้สูงอายุเพียงคนเดียวและยังมีงานค้างอยู่ ต้องจบงานและชำระให้ครบ หรือยกเลิกก่อน',
    }),
    screen: 'settings',
    relatedTopicIds: ['export_data', 'unlink'],
  },
} satisfies HelpTopicGroup;
