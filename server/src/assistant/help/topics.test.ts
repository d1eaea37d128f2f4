import { describe, expect, it } from 'vitest';
import { rulesSchema } from '../../config/rules.js';
import { classifyQuestion } from '../classification.js';
import { HELP_TOPIC_IDS, HELP_TOPICS } from './topics.js';

const settings = { ...rulesSchema.parse({}), supportPhone: '02 000 0000' };

function listFigures(text) {
  return new Set(text.match(/\d+/g));
}

describe.each(HELP_TOPIC_IDS)('topic %s', topicId => {
  const { title, formatAnswer, relatedTopicIds } = HELP_TOPICS[topicId];

  it.each(['en', 'th'])('is retrieved by its %s title', language => {
    expect(classifyQuestion(title[language])).toEqual({ kind: 'help', topicId, relatedTopicIds });
  });

  it('quotes the same figures in both languages', () => {
    const answer = formatAnswer(settings);

    expect(listFigures(answer.th)).toEqual(listFigures(answer.en));
  });

  it('relates to two other topics', () => {
    expect(new Set([topicId, ...relatedTopicIds]).size).toBe(3);
  });
});

it('takes the figures of an answer from the settings', () => {
  const answer = HELP_TOPICS.deposit.formatAnswer({ ...settings, depositPercent: 45 });

  expect(answer.en).toContain('45%');
});
