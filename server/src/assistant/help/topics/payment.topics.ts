import type { HelpTopicGroup } from '../topic.js';

export const PAYMENT_TOPICS = {
  how_to_pay: {
    title: { en: 'How do I pay?', th: 'ชำระเงินอย่างไร' },
    examples: `payment methods | do you take credit cards | can I pay the carer in cash
      | can I pay with PromptPay | which bank account do I transfer to | where is the payment QR
      | can my brother pay instead | จ่ายช่องทางไหนได้บ้าง | รับบัตรเครดิตไหม | ขอเลขบัญชีโอนเงิน | pay for my booking
      | how does payment work | can I pay by bank transfer | scan to pay | can I pay from abroad | do you accept cash
      | how do I pay the deposit | can I pay in full | จ่ายเงินตรงไหน | โอนยังไง | จ่ายมัดจำยังไง | สแกนจ่ายได้ไหม
      | ให้พี่สาวจ่ายแทนได้ไหม | what is the payment process`,
    formatAnswer: ({ depositPercent }) => ({
      en: `You pay by PromptPay transfer only. Open the booking's payment, scan the QR with your bank app, then upload the slip. You pay a ${depositPercent}% deposit once a carer accepts, and the balance after the job. Any linked relative can pay.`,
      th: `ชำระได้ด้วยการโอนพร้อมเพย์เท่านั้นค่ะ เปิดหน้าชำระเงินของการจอง สแกน QR ด้วยแอปธนาคาร แล้วแนบสลิป โดยจ่ายมัดจำ ${depositPercent}% เมื่อผู้ดูแลรับงาน และจ่ายส่วนที่เหลือหลังจบงาน ญาติที่เชื่อมบัญชีจ่ายแทนได้`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['upload_slip', 'pay_on_same_phone'],
  },
  pay_on_same_phone: {
    title: {
      en: 'How do I scan the payment QR on my own phone?',
      th: 'สแกน QR จ่ายเงินในเครื่องเดียวกันอย่างไร',
    },
    examples: `save the QR image | I only have one phone, how do I scan to pay | can't scan my own screen
      | open the QR in my bank app | the QR is on the same phone | มีมือถือเครื่องเดียวสแกนจ่ายยังไง
      | download the payment QR | screenshot the QR to pay | share the QR | copy the amount | บันทึกรูป QR
      | คิวอาร์อยู่ในเครื่องเดียวกับแอปธนาคาร`,
    formatAnswer: () => ({
      en: 'On the payment screen, tap “Save QR” or take a screenshot. In your bank app, choose Scan and pick that image from your gallery. Then come back and upload the slip.',
      th: 'ในหน้าชำระเงิน แตะ “บันทึก QR” หรือจับภาพหน้าจอ แล้วเปิดแอปธนาคาร เลือกสแกนและเลือกรูปนั้นจากคลังรูปค่ะ โอนเสร็จแล้วกลับมาแนบสลิปได้เลย',
    }),
    screen: 'bookings',
    relatedTopicIds: ['upload_slip', 'how_to_pay'],
  },
  deposit: {
    title: { en: 'How does the deposit work?', th: 'ต้องจ่ายมัดจำเท่าไหร่' },
    examples: `how much is the deposit | when is the deposit due | what if I don't pay the deposit in time
      | what percent do I pay upfront | why do I need a deposit | do I have to pay first | มัดจำกี่เปอร์เซ็นต์
      | ต้องจ่ายก่อนไหม | what is the deposit | is a deposit required | how long do I have to pay the deposit
      | I missed the deposit deadline | why are there two payments | when do I have to pay | มัดจำคืออะไร
      | ไม่จ่ายมัดจำได้ไหม | จ่ายมัดจำไม่ทัน | แบ่งจ่ายกี่งวด | how big is the deposit`,
    formatAnswer: ({ depositPercent, depositDueHours, depositCutoffHours }) => ({
      en: `The deposit is ${depositPercent}% of the price. It is due ${depositDueHours} hours after a carer accepts, or ${depositCutoffHours} hours before the job if that comes first. The payment screen counts down to it. Without a slip by then, the booking is cancelled.`,
      th: `มัดจำคิด ${depositPercent}% ของค่าบริการค่ะ ต้องชำระภายใน ${depositDueHours} ชั่วโมงหลังผู้ดูแลรับงาน หรือก่อนเริ่มงาน ${depositCutoffHours} ชั่วโมง แล้วแต่เวลาใดถึงก่อน ดูเวลาที่เหลือได้ในหน้าชำระเงิน หากไม่ส่งสลิปตามกำหนด การจองจะถูกยกเลิก`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['balance', 'refund'],
  },
  balance: {
    title: { en: 'When do I pay the balance?', th: 'ยอดคงเหลือต้องจ่ายเมื่อไหร่' },
    examples: `when do I pay the rest | what if I pay the balance late | do I pay after the job
      | how long do I have to pay the balance | is there a late payment fee | จ่ายส่วนที่เหลือไม่ทัน
      | what is the balance | how do I pay the remainder | balance deadline | my balance is overdue | what if I pay late
      | จ่ายช้ามีค่าปรับไหม | จ่ายส่วนที่เหลือยังไง | เสร็จงานแล้วจ่ายตอนไหน | ส่วนที่เหลือต้องโอนวันไหน
      | when does the balance have to be paid`,
    formatAnswer: ({ balanceDueHours, balanceReminderDays }) => ({
      en: `The balance is the price less your deposit. It is due ${balanceDueHours} hours after the job is done, and you pay it the same way, by QR and slip. If it is overdue you can still pay, and we remind you daily for ${balanceReminderDays} days.`,
      th: `ยอดคงเหลือคือค่าบริการหลังหักมัดจำ ชำระภายใน ${balanceDueHours} ชั่วโมงหลังจบงาน ด้วยการสแกน QR และส่งสลิปเหมือนเดิมค่ะ หากเลยกำหนดยังชำระได้ และเราจะเตือนทุกวันเป็นเวลา ${balanceReminderDays} วัน`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['how_to_pay', 'receipt'],
  },
  upload_slip: {
    title: { en: 'How do I upload a slip?', th: 'ส่งสลิปอย่างไร' },
    examples: `where do I send proof of payment | I uploaded the wrong slip | replace the slip
      | the slip won't upload | I have transferred, what next | cancel a payment | attach a photo of the transfer
      | โอนแล้วต้องแจ้งที่ไหน | ยกเลิกการชำระเงิน | where do I put the bank slip | แนบสลิป | I've paid, how do I show you
      | do I need to send a slip | the slip file is too big | change the slip | upload a slip again | I lost the slip
      | แจ้งโอนเงิน | จ่ายแล้วต้องทำอะไรต่อ | อัปโหลดสลิปไม่ได้ | เปลี่ยนสลิป`,
    formatAnswer: () => ({
      en: "Open the booking's payment, tap “Upload slip”, choose or take a photo, then tap “Send slip”. Until staff approve it, you can tap “Replace slip”. Before the deadline you can also cancel the payment and start again. Cancelling a payment doesn't cancel the booking.",
      th: 'เปิดหน้าชำระเงินของการจอง แตะ “แนบสลิป” เลือกจากคลังรูปหรือถ่ายรูป แล้วแตะ “ส่งสลิป” ค่ะ ก่อนเจ้าหน้าที่อนุมัติ แตะ “เปลี่ยนสลิป” ได้ และหากยังไม่เลยกำหนด ก็ยกเลิกการชำระเงินเพื่อเริ่มใหม่ได้ โดยการจองจะไม่ถูกยกเลิก',
    }),
    screen: 'bookings',
    relatedTopicIds: ['slip_review', 'slip_rejected'],
  },
  slip_review: {
    title: { en: 'How long does it take to check my slip?', th: 'ตรวจสลิปนานไหม' },
    examples: `I paid but the status hasn't changed | my slip is still pending | has my payment been approved
      | check payment status | did you receive my transfer | I sent the slip but it's not confirmed
      | โอนแล้วแต่ยังขึ้นว่ารอชำระ | เงินเข้าหรือยัง | ส่งสลิปแล้วยังไม่อนุมัติ | how long until my payment is confirmed
      | who checks the slip | what does under review mean | I already paid, why does it still say unpaid
      | when will my slip be approved | did my payment go through | my deposit is not confirmed yet | สลิปรอตรวจ
      | เช็คสถานะการชำระเงิน | ได้รับเงินหรือยัง | โอนมัดจำแล้วยังไม่ยืนยัน`,
    formatAnswer: ({ supportPhone }) => ({
      en: `Our staff check each slip, starting with the jobs that begin soonest, and we notify you of the result. A slip sent in time holds your booking past the payment deadline. If the job is about to start, call ${supportPhone}.`,
      th: `เจ้าหน้าที่ตรวจสลิปทุกใบ โดยเริ่มจากงานที่ใกล้ถึงเวลาที่สุด และจะแจ้งผลให้ทราบค่ะ หากส่งสลิปทันกำหนด การจองจะยังอยู่แม้เลยกำหนดชำระ หากใกล้เวลาเริ่มงานแล้ว โทร ${supportPhone} ได้เลย`,
    }),
    screen: 'paymentHistory',
    relatedTopicIds: ['slip_rejected', 'receipt'],
  },
  slip_rejected: {
    title: { en: 'Why was my slip rejected?', th: 'ทำไมสลิปไม่ผ่าน' },
    examples: `my payment was declined | slip rejected, what now | I transferred the wrong amount | โอนเงินผิดยอด
      | โอนขาด | payment not accepted | my slip was not approved | what do I do after a rejection | payment failed
      | it says the slip is unreadable or already used | ชำระเงินไม่ผ่าน | สลิปไม่ถูกต้อง | สลิปไม่ผ่านส่งใหม่ได้ไหม`,
    formatAnswer: ({ slipRejectionGraceHours, supportPhone }) => ({
      en: `The payment screen shows the reason, and you can upload a new slip straight away. For a deposit you get at least ${slipRejectionGraceHours} more hours, but not past the start of the job. If you sent the wrong amount, call ${supportPhone}.`,
      th: `ดูเหตุผลได้ในหน้าชำระเงิน และแนบสลิปใหม่ได้ทันทีค่ะ สำหรับมัดจำจะมีเวลาอีกอย่างน้อย ${slipRejectionGraceHours} ชั่วโมง แต่ไม่เกินเวลาเริ่มงาน หากโอนผิดยอด กรุณาโทร ${supportPhone}`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['upload_slip', 'contact_support'],
  },
  refund: {
    title: { en: 'How do I get a refund?', th: 'ขอคืนเงินได้อย่างไร' },
    examples: `will I get my deposit back if I cancel | how long does a refund take
      | I haven't received my refund | is the deposit refundable | I paid twice | do I lose the deposit if I cancel
      | ยกเลิกแล้วได้เงินคืนไหม | โอนเกิน โอนซ้ำ | ได้เงินคืนเมื่อไหร่ | refund policy
      | what happens to my deposit if I cancel | refund status | I overpaid | full refund
      | refund if the carer doesn't come | ขอมัดจำคืน | คืนเงินกี่วัน | ยกเลิกแล้วเสียมัดจำไหม`,
    formatAnswer: ({ supportPhone }) => ({
      en: `If a booking is cancelled after you sent a slip, a refund case opens automatically. Our staff decide whether a refund is due and how much, and may call to ask where to send it. You can follow it from the booking. For anything else, such as paying twice, call ${supportPhone}.`,
      th: `หากการจองถูกยกเลิกหลังส่งสลิปแล้ว ระบบจะเปิดเรื่องคืนเงินให้อัตโนมัติค่ะ เจ้าหน้าที่จะพิจารณาว่าคืนได้หรือไม่และเท่าไร และอาจโทรสอบถามบัญชีรับเงิน ติดตามสถานะได้ในหน้าการจอง กรณีอื่น เช่น โอนซ้ำ กรุณาโทร ${supportPhone}`,
    }),
    screen: 'bookings',
    relatedTopicIds: ['cancel_booking', 'contact_support'],
  },
  receipt: {
    title: { en: 'Where can I find a receipt?', th: 'ดูใบเสร็จได้ที่ไหน' },
    examples: `payment history | see past payments | I need an invoice | download a receipt for insurance
      | ขอใบเสร็จไปเบิก | receipt | what have I paid so far | list of my payments | tax invoice | payment statement
      | ดูรายการที่เคยจ่าย | ออกใบเสร็จได้ไหม`,
    formatAnswer: ({ supportPhone }) => ({
      en: `In “Bookings”, open “Payment history” and tap an approved payment to see or share its receipt. It is not a tax invoice. If you need another kind of document, call ${supportPhone}.`,
      th: `ที่หน้า “การจอง” เปิด “ประวัติการชำระเงิน” แล้วแตะรายการที่อนุมัติแล้วเพื่อดูหรือแชร์ใบรับเงินค่ะ เอกสารนี้ไม่ใช่ใบกำกับภาษี หากต้องการเอกสารแบบอื่น โทร ${supportPhone}`,
    }),
    screen: 'paymentHistory',
    relatedTopicIds: ['balance', 'slip_review'],
  },
} satisfies HelpTopicGroup;
