import { describe, expect, it } from 'vitest';
import { formatEmergencyReply, formatUnknownReply } from './fixed-replies.js';

describe.each(['en', 'th'])('fixed replies in %s', language => {
  it('names the emergency numbers in the given order', () => {
    expect(formatEmergencyReply(['1323', '1669', '1367'], language)).toMatch(/1323.*1669.*1367/s);
  });

  it('offers the support number when there is no answer', () => {
    expect(formatUnknownReply('02 000 0000', language)).toContain('02 000 0000');
  });
});
