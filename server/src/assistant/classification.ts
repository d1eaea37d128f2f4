import { createEntrySearch, type SearchEntry } from './help/search.js';
import type { HelpTopicId } from './help/topic.js';
import { HELP_TOPIC_IDS, HELP_TOPICS } from './help/topics.js';
import { OWN_DATA_EXAMPLES, OWN_DATA_INTENTS, type OwnDataIntent } from './own-data-intents.js';
import {
  classifyPossibleEmergency,
  classifySafety,
  mentionsClinicalSubject,
  type SafetyClassification,
} from './safety/safety.js';

export type Classification =
  | SafetyClassification
  | { kind: 'own_data'; intent: OwnDataIntent }
  | { kind: 'help'; topicId: HelpTopicId; relatedTopicIds: readonly [HelpTopicId, HelpTopicId] }
  | { kind: 'unknown' };

const ownDataEntries = OWN_DATA_INTENTS.map<SearchEntry<Classification>>(intent => ({
  value: { kind: 'own_data', intent },
  examples: OWN_DATA_EXAMPLES[intent].split('|'),
}));

const helpEntries = HELP_TOPIC_IDS.map<SearchEntry<Classification>>(topicId => {
  const { title, examples, relatedTopicIds } = HELP_TOPICS[topicId];
  return {
    value: { kind: 'help', topicId, relatedTopicIds },
    examples: [title.en, title.th, ...examples.split('|')],
  };
});

// Intents and topics share one index, because they share words: "what do I owe?" is an
// intent and "how do I pay?" is a topic.
const searchEntries = createEntrySearch([...ownDataEntries, ...helpEntries]);

/** Decides how to reply to `text`. The safety rules run first, so retrieval never answers an emergency. */
export function classifyQuestion(text: string): Classification {
  const safetyClassification = classifySafety(text);
  if (safetyClassification) {
    return safetyClassification;
  }
  const result = searchEntries(text);
  if (result?.isCloseMatch) {
    return result.value;
  }
  return (
    classifyPossibleEmergency(text, result !== null) ??
    result?.value ?? { kind: mentionsClinicalSubject(text) ? 'medical' : 'unknown' }
  );
}
