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
      en: "On the home screen, tap Add an elder. Fill in their name, birth date, address and health profile, and confirm their consent. They don't need a phone. If they already use Klaijai, scan their QR instead.",
      th: 'ที่หน้าหลัก แตะ “เพิ่มผู้สูงอายุ” กรอกชื่อ วันเกิด ที่อยู่ ข้อมูลสุขภาพ และยืนยันความยินยอมค่ะ ผู้สูงอายุไม่จำเป็นต้องมีโทรศัพท์ หากท่านใช้ใกล้ใจอยู่แล้ว ให้สแกน QR ของท่านแทน',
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
      en: 'Yes. Add each person, then switch between them at the top of the home screen. Each has their own bookings, medicines and health profile.',
      th: 'ได้ค่ะ เพิ่มทีละคน แล้วสลับได้ที่ด้านบนของหน้าหลัก แต่ละคนมีการจอง ตารางยา และข้อมูลสุขภาพแยกกัน',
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
      en: "Open the elder's profile and edit it. You can change their details, address and pin, conditions, drug allergies, blood group, self-care level and devices. If you aren't at their home, paste the coordinates for the pin.",
      th: 'เปิดโปรไฟล์ผู้สูงอายุแล้วแตะแก้ไขค่ะ เปลี่ยนได้ทั้งข้อมูลส่วนตัว ที่อยู่และหมุด โรคประจำตัว ยาที่แพ้ หมู่เลือด การช่วยเหลือตัวเอง และอุปกรณ์ที่ใช้ หากไม่ได้อยู่ที่บ้านท่าน วางพิกัดเพื่อปักหมุดได้',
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
      en: "Open the profile and choose to delete it. Only the elder can do this, or the profile's owner if the elder has no account. It is blocked until every booking is closed or cancelled.",
      th: 'เปิดโปรไฟล์แล้วเลือกลบค่ะ ผู้ที่ลบได้คือผู้สูงอายุเอง หรือเจ้าของโปรไฟล์หากท่านยังไม่มีบัญชี และจะลบได้เมื่อการจองทุกรายการปิดหรือยกเลิกแล้ว',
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
      en: `The elder opens My QR, and the relative scans it within ${linkCodeLifetimeMinutes} minutes and confirms, or types the code below it. If the family created the profile first, its owner shows a claim code, which the elder enters after choosing “My family already added me”.`,
      th: `ให้ผู้สูงอายุเปิด “QR ของฉัน” แล้วญาติสแกนภายใน ${linkCodeLifetimeMinutes} นาทีและกดยืนยัน หรือพิมพ์รหัสใต้ QR ก็ได้ค่ะ หากครอบครัวสร้างโปรไฟล์ไว้ก่อน ให้เจ้าของโปรไฟล์เปิดรหัสรับโปรไฟล์ แล้วผู้สูงอายุกรอกรหัสนั้นตอนเริ่มใช้แอป`,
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
      en: `A link code works once and lasts ${linkCodeLifetimeMinutes} minutes, so ask for a new one. If the camera won't scan, type the code shown below the QR. After ${linkMaxAttempts} wrong codes, wait ${linkLockMinutes} minutes.`,
      th: `รหัสเชื่อมบัญชีใช้ได้ครั้งเดียวและมีอายุ ${linkCodeLifetimeMinutes} นาที ลองขอรหัสใหม่ค่ะ หากกล้องสแกนไม่ได้ ให้พิมพ์รหัสใต้ QR แทน หากกรอกผิด ${linkMaxAttempts} ครั้ง ต้องรอ ${linkLockMinutes} นาที`,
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
      en: "They sign up as a relative with their own number, then scan the elder's QR. If the elder has no account, the profile's owner shows a link code instead. Every linked relative can book, pay and follow the elder's care.",
      th: 'ให้ญาติสมัครด้วยเบอร์ของตัวเอง แล้วสแกน QR ของผู้สูงอายุค่ะ หากท่านไม่มีบัญชี เจ้าของโปรไฟล์เปิดรหัสเชื่อมบัญชีให้แทนได้ ญาติทุกคนที่เชื่อมแล้วจอง ชำระเงิน และติดตามการดูแลได้',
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
      en: 'In Settings, open linked accounts and choose whom to unlink. A relative can always leave. Only the elder, or the owner of a profile with no elder account, can remove someone else.',
      th: 'ไปที่การตั้งค่า เปิดบัญชีที่เชื่อมไว้ แล้วเลือกคนที่ต้องการยกเลิกการเชื่อมค่ะ ญาติออกเองได้เสมอ ส่วนการนำคนอื่นออกทำได้เฉพาะผู้สูงอายุ หรือเจ้าของโปรไฟล์ที่ท่านยังไม่มีบัญชี',
    }),
    screen: 'family',
    relatedTopicIds: ['delete_elder', 'privacy'],
  },
} satisfies HelpTopicGroup;
