import { expect, it } from 'vitest';
import { matchesAllergy, matchesMedication } from './name-matching.js';

it.each([
  ['Penicillin V 250 mg', 'penicillin', true],
  ['Penicillin V', 'Penicillin (rash, swelling)', true],
  ['Sulfamethoxazole', 'Sulfa drugs', true],
  ['เพนิซิลลิน 250 มก.', 'แพ้ยาเพนิซิลลิน ผื่นขึ้น', true],
  ['ยาแอสไพริน๘๑มก.', 'แอสไพริน', true],
  ['Metformin 500 mg tablet', 'Aspirin 500 mg tablet', false],
  ['ยาลดความดัน', 'ยาซัลฟา', false],
  ['Amoxicillin', 'Penicillin', false],
])('matchesAllergy(%s, %s) is %s', (name, allergy, expected) => {
  expect(matchesAllergy(name, allergy)).toBe(expected);
});

it.each([
  ['metformin 850mg', 'Metformin 500 mg', true],
  ['Metformin XR', 'Metformin', true],
  ['ยาเมตฟอร์มิน', 'เมตฟอร์มิน 500 มก.', true],
  ['B12', 'B12', true],
  ['Vitamin B', 'Vitamin D', false],
  ['500 mg', 'Metformin 500 mg', false],
])('matchesMedication(%s, %s) is %s', (name, otherName, expected) => {
  expect(matchesMedication(name, otherName)).toBe(expected);
});
