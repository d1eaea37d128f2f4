import type { HelpTopicGroup } from '../topic.js';

export const FAMILY_TOPICS = {
  add_elder: {
    title: { en: 'How do I add an elder?', th: 'เพิ่มผู้สูงอายุอย่างไร' },
    examples: `add my mum to the app | create a profile for dad | mum has no smartphone, can I still use it
      | register my grandmother | does the elder need their own account | เพิ่มข้อมูลแม่ | แม่ไม่มีมือถือใช้ได้ไหม
      | ลงทะเบียนให้แม่ | สมัครให้พ่อ | how do I add my mother | เพิ่มคุณยายยังไง | set up a new elder
      | what information do I need to add dad | add a patient | ใส่ข้อมูลผู้สูงอายุ | สร้างโปรไฟล์ผู้สูงอายุ
      | พ่อใช้สมาร์ทโฟนไม่เป็น | put my grandfather on the app | เพิ่มผู้สูงอายุ
      | I want to add my mum`,
    formatAnswer: () => ({
      en: "On the home screen, tap “Add an elder”, or the + beside the names. Fill in their details and address. The health profile needs their consent, and you can add it later. They don't need a phone. If they already use Klaijai, scan their QR instead.",
      th: 'ที่หน้าหลัก แตะ “เพิ่มผู้สูงอายุ” หรือปุ่ม + ข้างรายชื่อ แล้วกรอกข้อมูลส่วนตัวและที่อยู่ค่ะ ข้อมูลสุขภาพต้องได้รับความยินยอม และเพิ่มภายหลังได้ ผู้สูงอายุไม่จำเป็นต้องมีโทรศัพท์ หากท่านใช้ใกล้ใจอยู่แล้ว ให้สแกน QR ของท่านแทน',
    }),
    screen: 'addElder',
    relatedTopicIds: ['link_accounts', 'several_elders'],
  },
  several_elders: {
    title: { en: 'Can I look after more than one elder?', th: 'ดูแลผู้สูงอายุหลายคนได้ไหม' },
    examples: `switch between mum and dad | add a second elder | both my parents on one account
      | how many elders can I add | switch profile | เพิ่มพ่ออีกคน | เพิ่มผู้สูงอายุได้กี่คน | ใส่ทั้งพ่อและแม่สองคนได้ไหม
      | how do I switch to dad's profile | สลับไปดูของพ่อ | add another person | manage two elders
      | change which elder I'm viewing | can I add my dad as a second person | สลับผู้สูงอายุ | ดูแลสองคนในบัญชีเดียว`,
    formatAnswer: () => ({
      en: 'Yes. At the top of the home screen, tap + to add an elder, and tap a name to switch. Each has their own bookings, medicines and health profile.',
      th: 'ได้ค่ะ ที่ด้านบนของหน้าหลัก แตะ + เพื่อเพิ่มผู้สูงอายุ และแตะชื่อเพื่อสลับ แต่ละคนมีการจอง ตารางยา และข้อมูลสุขภาพแยกกัน',
    }),
    screen: 'home',
    relatedTopicIds: ['add_elder', 'invite_relative'],
  },
  edit_elder: {
    title: {
      en: 'How do I update the health profile or address?',
      th: 'แก้ไขข้อมูลสุขภาพหรือที่อยู่อย่างไร',
    },
    examples: `add a drug allergy | change the blood group | edit mum's profile | we moved house
      | set the location pin | fix dad's name or birth date | record that she uses a wheelchair | เพิ่มโรคประจำตัว
      | ปักหมุดผิด | แก้วันเกิดแม่ | update medical conditions | where is the health profile
      | what is the self-care level | the address is wrong | edit the elder's details | add a hearing aid or walker
      | แก้ข้อมูลแม่ | อัปเดตประวัติแพ้ยา | แก้ชื่อผู้สูงอายุ | กรอกข้อมูลสุขภาพตรงไหน
      | mum has a new allergy, where do I note it`,
    formatAnswer: () => ({
      en: "Open “Profile” from the home screen and tap the pencil beside a section. You can change their details, address and pin, conditions, drug allergies, blood group, self-care level and devices. If you aren't at their home, paste coordinates or a map link for the pin.",
      th: 'เปิด “โปรไฟล์” จากหน้าหลัก แล้วแตะรูปดินสอข้างส่วนที่ต้องการค่ะ เปลี่ยนได้ทั้งข้อมูลส่วนตัว ที่อยู่และหมุด โรคประจำตัว ยาที่แพ้ หมู่เลือด การช่วยเหลือตัวเอง และอุปกรณ์ที่ใช้ หากไม่ได้อยู่ที่บ้านท่าน วางพิกัดหรือลิงก์แผนที่เพื่อปักหมุดได้',
    }),
    screen: 'elderProfile',
    relatedTopicIds: ['privacy', 'emergency_card'],
  },
  delete_elder: {
    title: { en: "How do I delete an elder's profile?", th: 'ลบโปรไฟล์ผู้สูงอายุอย่างไร' },
    examples: `remove dad from the app | I can't delete mum's profile | delete an elder | ลบข้อมูลพ่อออก
      | ลบชื่อแม่ | dad passed away, remove his profile | ลบยายออกจากแอป | แม่เสียแล้ว ต้องการลบข้อมูล
      | I added the same elder twice, remove one | why can't I remove an elder | ลบผู้สูงอายุไม่ได้`,
    formatAnswer: () => ({
      en: "Open the profile and tap “Delete profile”. Only the elder can do this, or the relative who manages the profile if the elder has no account. Every booking must first be finished and paid, or cancelled. Deleting can't be undone.",
      th: 'เปิดโปรไฟล์แล้วแตะ “ลบโปรไฟล์” ค่ะ ผู้ที่ลบได้คือผู้สูงอายุเอง หรือผู้จัดการโปรไฟล์หากท่านยังไม่มีบัญชี การจองทุกรายการต้องจบงานและชำระครบ หรือยกเลิกก่อน เมื่อลบแล้วจะกู้คืนไม่ได้',
    }),
    screen: 'elderProfile',
    relatedTopicIds: ['unlink', 'delete_account'],
  },
  link_accounts: {
    title: { en: "How do I link with an elder's account?", th: 'เชื่อมบัญชีกับผู้สูงอายุอย่างไร' },
    examples: `connect to my mum's phone | scan dad's QR | where is my QR | how do I link with my daughter
      | what is a claim code | my family already added me | ผูกบัญชีกับแม่ | ให้ลูกสแกนคิวอาร์ | link accounts
      | how does QR linking work | mum already has the app, how do I connect | where do I enter the link code
      | what is My QR for | how can my children follow me | เชื่อมกับลูก | รหัสเชื่อมบัญชีอยู่ไหน
      | ลูกสร้างโปรไฟล์ให้แล้ว เข้ายังไง
      | how do I scan mum's code`,
    formatAnswer: ({ linkCodeLifetimeMinutes }) => ({
      en: `The elder taps “My QR”. Within ${linkCodeLifetimeMinutes} minutes, the relative taps the scan button on their home screen and scans it, or types the code below it. If a relative created the profile, they open it and tap “Family”, then “Connect the elder’s own phone”. The elder signs up, taps “My family already added me” and scans that QR.`,
      th: `ให้ผู้สูงอายุเปิด “QR ของฉัน” แล้วญาติแตะปุ่มสแกนที่หน้าหลักและสแกนภายใน ${linkCodeLifetimeMinutes} นาที หรือพิมพ์รหัสใต้ QR ก็ได้ค่ะ หากญาติสร้างโปรไฟล์ไว้ก่อน ให้เปิดโปรไฟล์ แตะ “ครอบครัว” และ “เชื่อมมือถือของผู้สูงอายุ” จากนั้นผู้สูงอายุสมัครใช้งาน แตะ “ครอบครัวเพิ่มฉันไว้แล้ว” และสแกน QR นั้น`,
    }),
    screen: 'family',
    relatedTopicIds: ['link_problem', 'invite_relative'],
  },
  link_problem: {
    title: { en: "What if the link code doesn't work?", th: 'รหัสเชื่อมบัญชีใช้ไม่ได้ต้องทำอย่างไร' },
    examples: `the QR has expired | the camera won't scan | can't scan mum's QR | link code invalid
      | how long does the link code last | link without a camera | สแกนไม่ติด | เชื่อมบัญชีไม่ได้
      | it says the code expired when I scan | คิวอาร์หมดอายุ | the QR doesn't work | linking failed
      | camera permission denied | can I type the code instead of scanning | we live far apart and can't scan
      | กล้องเปิดไม่ได้ | พิมพ์รหัสแทนสแกนได้ไหม`,
    formatAnswer: ({ linkCodeLifetimeMinutes, linkMaxAttempts, linkLockMinutes }) => ({
      en: `A link code works once and lasts ${linkCodeLifetimeMinutes} minutes, so ask for a new one. If the camera won't scan, tap “Type code” and enter the code below the QR. After ${linkMaxAttempts} wrong codes, wait ${linkLockMinutes} minutes.`,
      th: `รหัสเชื่อมบัญชีใช้ได้ครั้งเดียวและมีอายุ ${linkCodeLifetimeMinutes} นาที ลองขอรหัสใหม่ค่ะ หากกล้องสแกนไม่ได้ ให้แตะ “พิมพ์รหัส” แล้วกรอกรหัสใต้ QR แทน หากกรอกผิด ${linkMaxAttempts} ครั้ง ต้องรอ ${linkLockMinutes} นาที`,
    }),
    screen: 'scanLink',
    relatedTopicIds: ['link_accounts', 'contact_support'],
  },
  invite_relative: {
    title: { en: 'How do I add another relative?', th: 'เพิ่มญาติอีกคนอย่างไร' },
    examples: `can my sister see mum's schedule too | invite my brother | share the profile with family
      | can several relatives link to one elder | ให้พี่น้องช่วยดูแลด้วยกัน | ชวนน้องมาใช้ | ญาติใช้ได้กี่คน
      | add a family member | give my sister access | can my brother use the app too | can siblings share one elder
      | can my sister book for mum | เพิ่มคนในครอบครัว | แชร์ให้พี่สาวดูด้วย | ลูกหลายคนเชื่อมได้ไหม
      | my brother wants to follow dad's care too | can my wife get the updates too`,
    formatAnswer: () => ({
      en: "They sign up as a relative with their own number, then scan the elder's QR. If the elder has no account, the relative who manages the profile opens “Family” and taps “Invite a relative” to show one. Every linked relative can book, pay and follow the elder's care.",
      th: 'ให้ญาติสมัครด้วยเบอร์ของตัวเอง แล้วสแกน QR ของผู้สูงอายุค่ะ หากท่านไม่มีบัญชี ให้ผู้จัดการโปรไฟล์เปิด “ครอบครัว” แล้วแตะ “เชิญญาติ” เพื่อแสดง QR แทน ญาติทุกคนที่เชื่อมแล้วจอง ชำระเงิน และติดตามการดูแลได้',
    }),
    screen: 'family',
    relatedTopicIds: ['unlink', 'link_accounts'],
  },
  unlink: {
    title: { en: 'How do I unlink an account?', th: 'ยกเลิกการเชื่อมบัญชีอย่างไร' },
    examples: `remove a relative | I don't want my brother to have access any more | disconnect from dad
      | เอาญาติออก | ไม่อยากให้ญาติเห็นข้อมูล | remove my brother from mum's account | ลบญาติออกจากบัญชีแม่
      | remove a linked account | stop following an elder | revoke my son's access | I linked the wrong person
      | see who is linked | เอาญาติออกจากการเชื่อมต่อ | ลบคนที่เชื่อม | เชื่อมผิดคน`,
    formatAnswer: () => ({
      en: 'In Settings, open “Linked accounts”. A relative can tap “Unlink” to leave, unless they are the only one linked. Only whoever manages the profile can tap “Remove” for someone else: that is the elder, once they have an account.',
      th: 'ไปที่ “ตั้งค่า” แล้วเปิด “บัญชีที่เชื่อมไว้” ค่ะ ญาติแตะ “ยกเลิกการเชื่อม” เพื่อออกเองได้ เว้นแต่เป็นคนเดียวที่เชื่อมอยู่ ส่วน “นำออก” ใช้ได้เฉพาะผู้จัดการโปรไฟล์ ซึ่งคือผู้สูงอายุเองเมื่อท่านมีบัญชีแล้ว',
    }),
    screen: 'family',
    relatedTopicIds: ['delete_elder', 'privacy'],
  },
} satisfies HelpTopicGroup;
