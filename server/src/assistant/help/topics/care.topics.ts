import { AMBULANCE_NUMBER } from '../../safety/safety.js';
import type { HelpTopicGroup } from '../topic.js';

export const CARE_TOPICS = {
  track_job: {
    title: { en: 'How do I track a job?', th: 'ติดตามสถานะงานอย่างไร' },
    examples: `can I track the carer live | is there GPS or a map | what do the status steps mean
      | will I be notified when the carer arrives | follow the hospital visit | the status is not updating
      | มีแผนที่ดูตำแหน่งผู้ดูแลไหม | how will I know when the carer arrives | how can I see where the carer is
      | live updates during the job | where is the timeline | how do I follow a visit from abroad
      | what does not needed mean on a step | จะรู้ได้ไงว่าผู้ดูแลถึงแล้ว | ติดตามผู้ดูแล | สถานะมีอะไรบ้าง
      | สถานะไม่อัปเดต | is there real-time tracking | เช็คว่างานถึงขั้นตอนไหนดูยังไง`,
    formatAnswer: () => ({
      en: 'Open the booking to see a live timeline. The carer records each step, from setting off and arriving to finishing, with the hospital steps on an escort, and we notify you each time. It shows steps and times, not a position on a map.',
      th: 'เปิดการจองเพื่อดูสถานะล่าสุดค่ะ ผู้ดูแลจะบันทึกทุกขั้นตอน ตั้งแต่ออกเดินทาง ถึงบ้าน ขั้นตอนในโรงพยาบาล จนจบงาน และเราจะแจ้งเตือนทุกครั้ง แอปแสดงขั้นตอนและเวลา ไม่ได้แสดงตำแหน่งบนแผนที่',
    }),
    screen: 'bookings',
    relatedTopicIds: ['visit_report', 'contact_carer'],
  },
  visit_report: {
    title: { en: 'Where is the report of a visit?', th: 'ดูรายงานการดูแลได้ที่ไหน' },
    examples: `how do I know what happened during the visit | what did the doctor say | see the carer's notes
      | do I get a report after the job | where are the doctor's instructions | หมอสั่งอะไรบ้างดูที่ไหน
      | จบงานแล้วมีสรุปไหม | read how the visit went | what did mum eat and how was her mood during the visit
      | does the carer write anything up afterwards | visit summary | what is in the report | past reports
      | results from the hospital visit | ผู้ดูแลเขียนรายงานไหม | ดูผลตรวจจากหมอ | จะรู้ได้ไงว่าผู้ดูแลทำอะไรไปบ้าง
      | ดูใบนัดที่ผู้ดูแลถ่าย`,
    formatAnswer: () => ({
      en: "The carer writes a report before finishing: help given, meals, mood, any readings and the doses. An escort adds the doctor's instructions and the next appointment. You get it at once, and can find it on the booking or under “Wellbeing”.",
      th: 'ผู้ดูแลจะเขียนรายงานก่อนจบงาน ทั้งสิ่งที่ช่วย มื้ออาหาร อารมณ์ ค่าที่วัด และการกินยาค่ะ งานพาไปโรงพยาบาลจะมีคำแนะนำของแพทย์และนัดครั้งถัดไปด้วย คุณจะได้รับทันที และดูย้อนหลังได้ในการจองหรือหน้า “สุขภาพโดยรวม”',
    }),
    screen: 'wellbeing',
    relatedTopicIds: ['wellbeing', 'book_again'],
  },
  wellbeing: {
    title: { en: 'Where can I see health charts?', th: 'ดูกราฟสุขภาพได้ที่ไหน' },
    examples: `blood pressure history | see mum's readings over time | does the carer record blood pressure
      | weekly adherence chart | ดูค่าความดันย้อนหลัง | what is wellbeing | track mum's health over time
      | where are her vital signs | temperature and pulse records | ดูแนวโน้มสุขภาพ`,
    formatAnswer: () => ({
      en: "“Wellbeing”, on the home screen, shows each elder's past reports, with charts of the readings that carers recorded and of doses taken each week. The charts are a record, not a diagnosis.",
      th: '“สุขภาพโดยรวม” ในหน้าหลักแสดงรายงานที่ผ่านมาของผู้สูงอายุแต่ละคน พร้อมกราฟค่าที่ผู้ดูแลวัดและการกินยารายสัปดาห์ค่ะ กราฟเป็นเพียงบันทึก ไม่ใช่การวินิจฉัย',
    }),
    screen: 'wellbeing',
    relatedTopicIds: ['visit_report', 'doctor_summary'],
  },
  emergency_card: {
    title: { en: 'What is the emergency card?', th: 'บัตรฉุกเฉินคืออะไร' },
    examples: `what do I do in an emergency | where is the SOS button | emergency contacts
      | does the emergency card work offline | emergency number | ปุ่มฉุกเฉินอยู่ตรงไหน | ถ้ามีเหตุฉุกเฉินต้องทำยังไง
      | show the emergency information | is there a panic button | ข้อมูลฉุกเฉิน | เบอร์ฉุกเฉิน`,
    formatAnswer: () => ({
      en: `In an emergency, call ${AMBULANCE_NUMBER} first. The emergency card is one tap from home and works offline. It has the call button, the address to read out, allergies, conditions, blood group, current medicines and family contacts.`,
      th: `หากเกิดเหตุฉุกเฉิน โทร ${AMBULANCE_NUMBER} ก่อนค่ะ บัตรฉุกเฉินเปิดได้จากหน้าหลักแม้ไม่มีอินเทอร์เน็ต มีปุ่มโทร ที่อยู่สำหรับแจ้งเจ้าหน้าที่ ประวัติแพ้ยา โรคประจำตัว หมู่เลือด ยาที่ใช้ และเบอร์ครอบครัว`,
    }),
    screen: 'emergencyCard',
    relatedTopicIds: ['edit_elder', 'doctor_summary'],
  },
  add_medicine: {
    title: { en: 'How do I add a medicine?', th: 'เพิ่มยาในตารางอย่างไร' },
    examples: `set up a medication schedule | enter mum's new pills | add a photo of the medicine pack
      | add a medicine for certain weekdays | บันทึกยาใหม่ | ลงรายการยา | add a new prescription
      | create a medicine schedule | where do I enter pills | add a medicine twice a day
      | add a bedtime or after meals medicine | why does it warn about an allergy when I add a medicine | ใส่ยาในแอป
      | ตั้งตารางยา | ได้ยาใหม่มา ใส่ตรงไหน | ลงยาของพ่อในแอป | put mum's pills in the app | เพิ่มยาก่อนนอนยังไง`,
    formatAnswer: () => ({
      en: 'Open “Medicines” and tap “Add a medicine”. This needs consent in the health profile. Copy the name, dose and times from its label, then choose the days and dates. You can add a photo of the pack. The app warns you if the name matches a recorded allergy, but it compares names only.',
      th: 'เปิดหน้า “ยา” แล้วแตะ “เพิ่มยา” (ต้องให้ความยินยอมในข้อมูลสุขภาพก่อน) กรอกชื่อ ขนาด และเวลาตามฉลาก แล้วเลือกวันที่ต้องกิน แนบรูปซองยาได้ด้วยค่ะ แอปจะเตือนหากชื่อตรงกับยาที่แพ้ แต่เป็นการเทียบชื่อเท่านั้น',
    }),
    screen: 'medication',
    relatedTopicIds: ['dose_reminders', 'edit_medicine'],
  },
  edit_medicine: {
    title: { en: 'How do I edit or delete a medicine?', th: 'แก้ไขหรือลบยาอย่างไร' },
    examples: `change the time of a medicine | remove a pill from the schedule
      | the doctor changed the prescription, update the list | I entered the wrong medicine name | delete an old medicine
      | เปลี่ยนเวลากินยาในแอป | เอายาออกจากตาราง | take a medicine off the list | แก้เวลายา | หมอเปลี่ยนยา แก้ในแอปยังไง
      | change the dose in the app | mum no longer takes a medicine, remove it | edit the medicine schedule
      | set an end date for a medicine | duplicate medicine | ลบยาที่ไม่ได้กินแล้ว | ใส่ยาผิด แก้ยังไง | แก้ตารางยา`,
    formatAnswer: () => ({
      en: 'Open “Medicines”, tap “All medicines”, then tap the one to edit or delete it. Changes apply to future doses only, and the past record is kept.',
      th: 'เปิดหน้า “ยา” แตะ “ยาทั้งหมด” แล้วแตะยาที่ต้องการแก้ไขหรือลบค่ะ การเปลี่ยนแปลงมีผลตั้งแต่รอบถัดไป ประวัติเดิมยังอยู่ครบ',
    }),
    screen: 'medication',
    relatedTopicIds: ['add_medicine', 'dose_reminders'],
  },
  dose_reminders: {
    title: { en: 'How do medicine reminders work?', th: 'ตั้งเตือนกินยาอย่างไร' },
    examples: `the pill reminder didn't go off | turn off medicine reminders | remind mum to take her pills
      | no notification for medicine | why doesn't the reminder show the medicine name | change the reminder time
      | ถึงเวลากินยาแล้วไม่เตือน | แจ้งเตือนกินยา | set a pill alarm | will the app remind her
      | reminders come at the wrong time | can I get the reminders on my phone too | reminders when the app is closed
      | reminders stopped | มีเตือนกินยาไหม | เตือนยาไม่ดัง | อยู่ต่างประเทศ เตือนยาตามเวลาไหน`,
    formatAnswer: () => ({
      en: "An elder's own phone reminds them at each dose time. A relative's reminders start off: in “Medicines”, tap “Dose reminders” and turn them on for each elder. If none arrive, allow notifications in the phone's settings and open the app now and then. For privacy, a reminder doesn't name the medicine.",
      th: 'โทรศัพท์ของผู้สูงอายุจะเตือนตามเวลาในตารางยาค่ะ ส่วนญาติต้องเปิดเองสำหรับผู้สูงอายุแต่ละคน ที่ “การเตือนกินยา” ในหน้า “ยา” หากไม่เตือน ให้อนุญาตการแจ้งเตือนในการตั้งค่าเครื่องและเปิดแอปเป็นระยะ ข้อความเตือนจะไม่แสดงชื่อยาเพื่อความเป็นส่วนตัว',
    }),
    screen: 'medication',
    relatedTopicIds: ['notifications', 'missed_dose'],
  },
  confirm_dose: {
    title: { en: 'How do I mark a dose as taken?', th: 'ยืนยันว่ากินยาแล้วอย่างไร' },
    examples: `who confirms the doses | I tapped taken by mistake | undo a dose | record that mum took her pills
      | can't confirm the dose | does the carer confirm medicine | กดกินยาแล้วตรงไหน | เผลอกดว่ากินยาแล้ว
      | กดผิดว่ากินยาแล้ว จะแก้หรือยกเลิก | how does mum tell the app she has taken her pill | how do I log a dose
      | I confirmed the wrong dose | can I confirm a dose for dad | confirm a dose early | บันทึกว่ากินยา
      | ยืนยันยาแทนแม่ได้ไหม | กดยืนยันยาไม่ได้`,
    formatAnswer: ({ doseEarlyHours, doseUndoMinutes }) => ({
      en: `In today's doses, tap “Confirm taken” (“I’ve taken it” in an elder's account), from ${doseEarlyHours} hours before its time. You can undo your own confirmation for ${doseUndoMinutes} minutes. While a carer is with the elder, only the carer confirms doses.`,
      th: `แตะ “กินแล้ว” ในรายการยาวันนี้ได้ตั้งแต่ ${doseEarlyHours} ชั่วโมงก่อนเวลาค่ะ หากกดผิด ผู้ที่กดยกเลิกได้ภายใน ${doseUndoMinutes} นาที ระหว่างที่ผู้ดูแลอยู่ด้วย ผู้ดูแลจะเป็นผู้ยืนยัน`,
    }),
    screen: 'medication',
    relatedTopicIds: ['missed_dose', 'dose_reminders'],
  },
  missed_dose: {
    title: { en: 'Why does a dose show as missed?', th: 'ทำไมยาขึ้นว่าไม่ได้กิน' },
    examples: `will I be alerted if mum misses a dose | she took it but forgot to confirm
      | what does taken late mean | see missed doses on the calendar | medicine history | dad forgot his pills
      | ลืมกดยืนยันยา | ถ้าแม่ลืมกินยาจะแจ้งเตือนไหม | it shows missed but he took it | record a dose late
      | บันทึกกินยาย้อนหลัง | what happens when a dose isn't confirmed | when does a dose count as missed
      | change missed to taken | what do the calendar colours mean | which days did she miss her pills
      | check last week's doses | ดูประวัติการกินยา | ปฏิทินยา | กินยาแล้วแต่ลืมกด | am I told if dad skips his medicine`,
    formatAnswer: ({ doseMissedHours }) => ({
      en: `A dose shows as missed if nobody confirms it within ${doseMissedHours} hours, and linked relatives are alerted. If it was taken, open it in “Medicines” and tap “Record as taken late”. If it wasn't, ask a pharmacist or doctor what to do.`,
      th: `หากไม่มีใครยืนยันภายใน ${doseMissedHours} ชั่วโมง ยารอบนั้นจะขึ้นว่าไม่ได้กิน และญาติจะได้รับแจ้งค่ะ หากกินแล้ว เปิดยารอบนั้นในหน้า “ยา” แล้วแตะ “บันทึกว่ากินช้า” หากลืมกินจริง กรุณาปรึกษาเภสัชกรหรือแพทย์`,
    }),
    screen: 'medication',
    relatedTopicIds: ['confirm_dose', 'dose_reminders'],
  },
  doctor_summary: {
    title: { en: 'How do I share the medicine list with a doctor?', th: 'ส่งรายการยาให้หมอดูอย่างไร' },
    examples: `print the medication list | summary for the doctor | show the doctor what pills mum takes
      | export the medicine list | bring a list of medicines to the hospital
      | send the medicines and allergies to the pharmacist | สรุปยาสำหรับหมอ | แชร์รายการยา`,
    formatAnswer: () => ({
      en: 'The summary for the doctor lists current medicines, allergies and how many recent doses were taken. In “Medicines”, tap “For the doctor” to show or share it. An escorting carer can show it too.',
      th: 'สรุปสำหรับแพทย์มีรายการยาปัจจุบัน ประวัติแพ้ยา และการกินยาช่วงล่าสุดค่ะ แตะ “สรุปสำหรับแพทย์” ในหน้า “ยา” เพื่อแสดงหรือแชร์ได้ ผู้ดูแลที่พาไปโรงพยาบาลก็เปิดให้แพทย์ดูได้เช่นกัน',
    }),
    screen: 'doctorSummary',
    relatedTopicIds: ['add_medicine', 'wellbeing'],
  },
} satisfies HelpTopicGroup;
