export const OWN_DATA_INTENTS = [
  'next_job',
  'carer_location',
  'amount_owed',
  'todays_doses',
  'prices',
] as const;

export type OwnDataIntent = (typeof OWN_DATA_INTENTS)[number];

/** Example questions for each intent, separated by `|`. */
export const OWN_DATA_EXAMPLES: Record<OwnDataIntent, string> = {
  next_job: `When is the next visit? | when is my next booking | what time is the carer coming
    | who is coming tomorrow | do I have any upcoming bookings | mum's next appointment | is anyone coming today
    | what is booked this week | is my booking confirmed yet | what is my next job | when does the nurse come
    | which carer is coming | show my bookings | when is dad going to hospital | นัดครั้งต่อไปเมื่อไหร่
    | ผู้ดูแลจะมาวันไหน | พรุ่งนี้มีคนมาดูแลแม่ไหม | มีจองไว้วันไหนบ้าง | วันนี้มีงานไหม | แม่มีนัดวันไหน
    | ผู้ดูแลมากี่โมงพรุ่งนี้ | what day is mum's escort | what time is the visit today | งานถัดไป
    | นัดหมอของแม่ครั้งหน้าวันไหน | จองไว้กี่โมง | what's coming up | next visit
    | what time does the carer arrive tomorrow | who is my carer | do I have a booking on Friday | ดูการจองของฉัน
    | ใครจะมาดูแล | คิวหน้าเมื่อไหร่ | do we have anyone booked this weekend`,
  carer_location: `Where is the carer? | where is the carer now | has the carer arrived yet | is the carer on the way
    | has the carer left yet | where is mum now | are they at the hospital yet | has dad seen the doctor yet
    | what is the status of the job now | is mum home yet | where is the nurse | how far is the carer
    | ผู้ดูแลถึงไหนแล้ว | ผู้ดูแลมาถึงหรือยัง | ตอนนี้แม่อยู่ไหน | พยาบาลออกเดินทางหรือยัง | พ่อได้พบหมอหรือยัง
    | ถึงโรงพยาบาลหรือยัง | ผู้ดูแลใกล้ถึงยัง | ถึงไหนแล้ว | has the nurse set off | is she nearly here
    | when will the carer get here now | ผู้ดูแลอยู่ไหน | รับยาเสร็จหรือยัง | carer status now | is the carer there yet
    | is the visit finished yet | ตอนนี้สถานะอะไร | งานเสร็จหรือยัง | where is my carer right now | ผู้ดูแลมาถึงยังคะ
    | ตอนนี้พ่อกลับถึงบ้านหรือยัง`,
  amount_owed: `How much do I owe? | do I owe anything | what do I have to pay and by when | any unpaid bills
    | how much is left to pay | how much do I still need to pay | what is my outstanding balance
    | when is my payment due | have I paid everything | is anything due now | how much is my balance | มียอดค้างชำระไหม
    | ต้องจ่ายอีกเท่าไหร่ | ค้างจ่ายเท่าไหร่ | ตอนนี้ต้องโอนเท่าไหร่ | จ่ายครบหรือยัง | ยอดที่ต้องจ่ายภายในวันไหน
    | เหลือต้องจ่ายกี่บาท | is there anything to pay | มีอะไรต้องจ่ายอีกไหม | ยอดค้าง | ต้องโอนเพิ่มอีกกี่บาท
    | what is the total due | what is still unpaid | how much do I need to transfer | what's my bill
    | is my deposit still unpaid | ฉันต้องจ่ายเท่าไหร่ | เหลือยอดเท่าไหร่
      | is there a balance I haven't paid`,
  todays_doses: `What are today's doses? | what medicines does mum take today | has dad taken his pills
    | did mum take her medicine today | when is the next dose | any missed doses today | what pills are left today
    | what medicine is due now | has she had her medicine yet | today's medicine schedule | what time is mum's medicine
    | วันนี้ต้องกินยาอะไรบ้าง | แม่กินยาหรือยัง | ยามื้อต่อไปกี่โมง | วันนี้พ่อกินยาครบไหม | ยาวันนี้
    | เหลือยาอะไรที่ยังไม่ได้กิน | แม่กินยายัง | what does dad take this evening | my medicines today
    | did I take my pills | show today's doses | ตอนนี้ต้องกินยาอะไร | วันนี้ลืมกินยาไหม | ยาก่อนนอนมีอะไรบ้าง`,
  prices: `How much does it cost? | prices | what are your rates | how much is a nurse
    | how much is a carer for a full day | price of a hospital escort | how much for home care
    | cost of a nursing assistant | how much do you charge per hour | price list | how is the price calculated
    | how much is the travel fee | how much to take mum to the doctor | is the service free | ค่าบริการเท่าไหร่
    | จ้างพยาบาลวันละเท่าไหร่ | พาไปหาหมอราคาเท่าไหร่ | ค่าผู้ดูแลเต็มวันกี่บาท | คิดราคายังไง
    | จ้างผู้ดูแลครึ่งวันราคาเท่าไหร่ | how much is an overnight or weekend visit | ค่าเดินทางเท่าไหร่
    | มีค่าใช้จ่ายอะไรเพิ่มไหม | what is the daily rate | แพงไหม | how much | what are the fees
    | how much is a morning visit | how much does a nurse cost compared with a carer | any hidden charges or discounts
    | พยาบาลราคาเท่าไหร่ | อัตราค่าบริการ | ชั่วโมงละเท่าไหร่ | มีส่วนลดไหม | how much for a hospital trip`,
};
