import { expect, it } from 'vitest';
import { parsePhrases } from './phrases.js';

it('expands nested alternatives without repeating a phrase', () => {
  expect(parsePhrases('(a (b|c)|d (e|)|f) g')).toEqual(['a b g', 'a c g', 'd e g', 'd g', 'f g']);
});

it('names a pattern with an unclosed group', () => {
  expect(() => parsePhrases('(a|b')).toThrow('"(a|b" has an unclosed group');
});
