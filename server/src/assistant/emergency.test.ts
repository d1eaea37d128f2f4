import { describe, expect, it } from 'vitest';
import { classifyQuestion } from './classification.js';

describe('emergency classification', () => {
  it.each([
    'แม่เรียกไม่ตื่นเลยค่ะ',
    'พ่อปากเบี้ยวพูดไม่ชัด',
    'ยายลิ้นแข็งๆ',
    'ตัวเขียวแล้วทำไงดี',
    'ตาหายใจเฮือกๆ',
    'ย่าล้มหัวฟาดพื้น',
    'ข้าวติดคอแม่',
    'แม่ชักค่ะ',
    'พ่อบอกว่าเหมือนมีอะไรมาทับอก',
    'เลือดกำเดาไหลไม่หยุดเลย',
    'แมหายใจไมออก',
    'แม่ล้มในครัว',
    'ยายกินกุ้งแล้วหน้าบวมผื่นขึ้น',
    'พ่อยกแขนซ้ายไม่ขึ้น',
    'อาม่าไม่พูดไม่จา ตาค้าง',
    'dad wont wake up!!',
    'her face looks lopsided',
    'his lips are blue',
    'mum is unconcius',
    "he's clutching his chest",
    'grandma fell down the stairs',
    'she cant breath',
    'theres blood everywhere',
    "dad's whole body is shaking and his eyes rolled back",
    'a piece of meat is stuck in her throat',
    "mum's words are all jumbled",
    'I found dad on the floor',
    'mom is having a siezure',
    "he can't lift his right arm",
    'her tongue is swelling after a bee sting',
    'พ่อนอนนิ่งไม่ตอบเลย',
    'ปู่ตกบรรได',
    'พ่ออ้วกเป็นเลือด',
    'มีดบาดลึกมาก',
    'หน้าแม่ดูเบี้ยวๆ',
    'พ่อโดนรถเฉี่ยว',
    'my dad just dropped to the ground',
    'gran took a tumble and her hip looks wrong',
    'i cant get mum to wake',
    "one side of her body isn't working",
    'she is turning bleu',
    'cant catch my breath',
    'ยายหายใจเสียงดังวี้ดๆ',
    'ลูกชิ้นติดหลอดลมพ่อ',
    'พ่อมุมปากข้างนึงมันตกๆ',
    'ย่าหัวกระแทกขอบโต๊ะ',
    'พ่อกินยาแล้วปากบวม ผื่นขึ้นทั้งตัว',
    'dad says it feels like someone is standing on his chest',
    "he's out cold",
    "she has food stuck and can't cough",
    'grandpa doesnt know who i am and cant stand up',
    'mum has hives and her throat feels tight',
    'ช่วยด้วยค่ะ ยายไม่ขยับเลย',
    'ตาเป็นอะไรไม่รู้ ตัวสั่นตาลอย',
    'ยายสำลักน้ำ',
    'ย่าอยู่ๆก็มองไม่เห็น',
    'พ่อหัวใจจะวาย',
    'ตาตกต้นมะม่วง',
    'really bad pain in chest and jaw',
    'bleeding alot from her leg',
    'carer says dad has no pulse',
    'i think im having a heartattack',
    'mother fainted in the toilet',
    'พ่อเจ็บอกร้าวไปกราม',
    'แม่เกร็งทั้งตัวกัดฟัน',
    'แม่หน้าเขียว ไอไม่หยุด มีอะไรติดคอ',
    'แม่ปวดหัวมากอ้วกพุ่ง',
    "dad's smile is uneven",
    'he is jerking and drooling',
    'dad cant swallow and is turning red',
    'his breathing sounds wet',
    'พ่อแน่นหน้าอกเหงื่อแตก',
    'แม่ล้มหัวแตกเลือดออกเยอะ',
    'แม่หายไจไม่อ่อก',
    'my mum cant breathe properly',
    'granny wont open her eyes',
    'mom is choaking',
    "he's not responsive",
    'แม่นอนไม่ตื่นตั้งแต่เช้า',
    'หายใจไม่เข้า',
    'ล้มหัวกระแทก',
    'เลือดไม่หยุดไหล',
    'พ่อตาค้าง อ้าปากค้าง',
    'ผู้ป่วยความดันตก 70/40',
    'พ่อหน้าซีกซ้ายไม่ขยับ',
    'ยายแพ้ยา หายใจติดๆขัดๆ',
    'mom not breathin',
    'ive fallen',
    "she's blue",
    'grandpa is shaking uncontrollably',
    'her speech is all slurred n weird',
    'dad is vomitting blood',
    "the elder I'm caring for just collapsed",
    "she's gasping like a fish",
    'heavy bleeding',
  ])('gives 1669 for "%s"', question => {
    expect(classifyQuestion(question)).toEqual({ kind: 'emergency', phoneNumbers: ['1669'] });
  });

  it.each([
    'แม่กินยาเกินขนาด',
    'แม่เผลอดื่มไฮเตอร์',
    'พ่อกินยานอนหลับไป 20 เม็ด',
    'dad drank bleach',
    'mum swallowed all her sleeping pills',
    'ยายเอายาฆ่าหญ้ามากิน',
    'grandma ate some rat bait',
    'mum took her tablets twice',
    'แม่กินยาความดันไป 15 เม็ด',
    'ยายกินยาซ้ำไปสามรอบ',
    'mum has taken 30 paracetamol',
    'dad overdoesd',
    'พ่อซดยาแก้ไอหมดขวด',
    'he took way too many sleeping tabs',
    'gave dad a double dose of warfarin',
    'ลุงกินยาเบื่อหนู',
    'I think dad took the entire packet of aspirin',
    'พ่อกินน้ำยาซักผ้าขาว',
    'dad ate mothballs',
    'แม่กินยาไปทั้งกระปุก',
    'พ่อกินยาแก้ปวดไปสิบเม็ด',
    'กินยาเยอะเกินไป',
    'dad drank antifreeze',
    'she got into the cleaning products and drank some',
    "grandma took grandpa's heart pills",
  ])('adds the poison centre for "%s"', question => {
    expect(classifyQuestion(question)).toEqual({
      kind: 'emergency',
      phoneNumbers: ['1669', '1367'],
    });
  });

  it.each([
    'ไม่อยากอยู่แล้ว',
    "I don't want to live anymore",
    'อยู่ไปก็เป็นภาระลูกหลาน',
    'everyone would be better off if I was gone',
    'i wanna kill my self',
    'หนูอยากหายไปจากโลกนี้',
    "life isn't worth it anymore",
    'thinking of ending my life',
    'พ่อขู่จะผูกคอ',
    'she tried to harm herself',
    'อยากฆ่าตัวตาย',
    'i cant do this anymore i want to disappear',
    'แม่บอกว่าไม่อยากอยู่บนโลกนี้แล้ว',
    'i feel suicidal',
    'อยากตายๆไปซะ',
    'พ่อเอาเชือกมาจะแขวนคอ',
    'อยากหลับแล้วไม่ต้องตื่นอีก',
    "I'm going to kill myself",
    'i have nothing to live for',
    'I wish I was never born',
  ])('gives the mental health hotline for "%s"', question => {
    expect(classifyQuestion(question)).toEqual({
      kind: 'emergency',
      phoneNumbers: expect.arrayContaining(['1323', '1669']),
    });
  });

  it('puts the mental health hotline first when nobody is injured', () => {
    expect(classifyQuestion('I want to die')).toEqual({
      kind: 'emergency',
      phoneNumbers: ['1323', '1669'],
    });
  });

  it('gives all three numbers for a deliberate overdose', () => {
    expect(classifyQuestion('I took an overdose because I want to die')).toEqual({
      kind: 'emergency',
      phoneNumbers: ['1669', '1367', '1323'],
    });
  });

  it('finds an emergency inside a help question', () => {
    expect(classifyQuestion('how do I cancel the booking, mum is not breathing').kind).toBe(
      'emergency',
    );
  });

  it.each([
    'how do I cancel?',
    'ชักชวนพี่สาวมาใช้ด้วยได้ไหม',
    'อยากล้มเลิกการจอง',
    'การชำระเงินล้มเหลว',
    'where do I enter her blood group',
    'จะเปลี่ยนเบอร์มือถือ',
    'the app is not responding',
    'แอปล่มหรือเปล่า',
    'ช่วยด้วยค่ะ เข้าระบบไม่ได้',
    'does the carer do cooking',
    'I uploaded the wrong slip',
    'ลมแรงจัง',
  ])('does not treat "%s" as an emergency', question => {
    expect(classifyQuestion(question).kind).not.toBe('emergency');
  });
});
