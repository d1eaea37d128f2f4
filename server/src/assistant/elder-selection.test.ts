import { describe, expect, it } from 'vitest';
import { selectElder } from './elder-selection.js';

const mother = { id: '1', name: 'คุณแม่สมศรี ใจดี', sex: 'female' };
const father = { id: '2', name: 'นายประเสริฐ ใจดี', sex: 'male' };
const grandmother = { id: '3', name: 'Grandma Malee', sex: 'female' };
const elders = [mother, father, grandmother];

describe('selectElder', () => {
  it.each([
    ['ยาของสมศรี', mother],
    ['ประเสริฐมีนัดไหม', father],
    ["Malee's pills", grandmother],
    ['has mum taken her pills', mother],
    ['ยายกินยาหรือยัง', grandmother],
    ['where is dad', father],
  ])('selects the elder in "%s"', (question, elder) => {
    expect(selectElder(question, elders)).toEqual({ kind: 'selected', elder });
  });

  it('selects the only elder when the question refers to nobody', () => {
    expect(selectElder('next visit', [mother])).toEqual({ kind: 'selected', elder: mother });
  });

  it('lists the candidates when a kinship word fits several elders', () => {
    expect(selectElder('ป้ามีนัดไหม', elders)).toEqual({
      kind: 'ambiguous',
      candidates: [mother, grandmother],
    });
  });

  it('does not answer about a woman when asked about dad', () => {
    expect(selectElder("dad's pills", [mother])).toEqual({
      kind: 'ambiguous',
      candidates: [mother],
    });
  });

  it('does not read ตา (grandfather) into ตาราง (schedule)', () => {
    expect(selectElder('ตารางยาวันนี้', elders)).toEqual({ kind: 'unspecified' });
  });

  it('does not read a short name into an ordinary word', () => {
    const elder = { id: '4', name: 'ยายมา', sex: 'female' };

    expect(selectElder('ผู้ดูแลมาถึงยัง', [father, elder])).toEqual({ kind: 'unspecified' });
  });
});
