import type { CurrentUser } from '../auth/sessions.service.js';
import type { Language } from '../codes/people.codes.js';
import type { Context } from '../context.js';
import { listElders } from '../elders/elders.service.js';
import type { Reply } from './assistant.schemas.js';
import { classifyQuestion, type Classification } from './classification.js';
import { selectElder, type ElderCandidate } from './elder-selection.js';
import {
  formatEmergencyReply,
  formatUnknownReply,
  MEDICAL_REPLY,
  NO_ELDER_REPLY,
  SUGGESTED_TOPIC_IDS,
  WHICH_ELDER_REPLY,
} from './fixed-replies.js';
import type { HelpTopicId } from './help/topic.js';
import { HELP_TOPICS } from './help/topics.js';
import { describeElderData, describePrices, type ElderIntent } from './own-data-replies.js';
import { detectLanguage } from './text/normalization.js';

interface ComposedReply {
  reply: Reply;
  /** The elder whose data the reply quotes. */
  elderId?: string;
  /** The intent that waits for the user to name an elder. */
  pendingIntent?: ElderIntent;
}

/** The previous question, if its reply asked which elder was meant. */
interface PendingQuestion {
  text: string;
  intent: ElderIntent;
}

interface Question {
  text: string;
  language: Language;
  user: CurrentUser;
  familyElders: ElderCandidate[];
}

function buildReply(values: Pick<Reply, 'text'> & Partial<Reply>): ComposedReply {
  return { reply: { kind: 'answer', phoneNumbers: [], target: null, suggestions: [], ...values } };
}

function listTitles(topicIds: readonly HelpTopicId[], language: Language): string[] {
  return topicIds.map(topicId => HELP_TOPICS[topicId].title[language]);
}

/** A name is no word of any topic, so it can make a known question look off-topic. */
function removeNames({ text, familyElders }: Question): string {
  const nameParts = familyElders.flatMap(elder => elder.name.toLowerCase().split(/\s+/));
  return nameParts
    .filter(part => part.length > 2)
    .reduce((rest, part) => rest.replaceAll(part, ' '), text.toLowerCase());
}

async function replyFromElderData(
  context: Context,
  question: Question,
  intent: ElderIntent,
): Promise<ComposedReply> {
  const { text, language, user, familyElders } = question;
  if (familyElders.length === 0) {
    return buildReply({ text: NO_ELDER_REPLY[language], target: { screen: 'home' } });
  }
  const selection = selectElder(text, familyElders);
  if (selection.kind !== 'selected') {
    const candidates = selection.kind === 'ambiguous' ? selection.candidates : familyElders;
    const suggestions = candidates.map(elder => elder.name);
    return {
      ...buildReply({ text: WHICH_ELDER_REPLY[language], suggestions }),
      pendingIntent: intent,
    };
  }
  const answer = await describeElderData(context, user, selection.elder, intent);
  return {
    ...buildReply({ text: answer.text[language], target: answer.target }),
    elderId: selection.elder.id,
  };
}

async function replyToClassification(
  context: Context,
  question: Question,
  classification: Classification,
): Promise<ComposedReply> {
  const { language } = question;
  const { rules, supportPhone } = context.config;
  switch (classification.kind) {
    case 'emergency': {
      const { phoneNumbers } = classification;
      return buildReply({
        kind: 'emergency',
        text: formatEmergencyReply(phoneNumbers, language),
        phoneNumbers: [...phoneNumbers],
      });
    }
    case 'medical':
      return buildReply({ kind: 'medical', text: MEDICAL_REPLY[language] });
    case 'own_data': {
      if (classification.intent !== 'prices')
        return replyFromElderData(context, question, classification.intent);
      const { text, target } = describePrices(rules);
      return buildReply({ text: text[language], target });
    }
    case 'help': {
      const { formatAnswer, screen } = HELP_TOPICS[classification.topicId];
      const text = formatAnswer({ ...rules, supportPhone })[language];
      return buildReply({
        text,
        phoneNumbers: text.includes(supportPhone) ? [supportPhone] : [],
        target: screen ? { screen } : null,
        suggestions: listTitles(classification.relatedTopicIds, language),
      });
    }
    case 'unknown':
      return buildReply({
        kind: 'unknown',
        text: formatUnknownReply(supportPhone, language),
        phoneNumbers: [supportPhone],
        suggestions: listTitles(SUGGESTED_TOPIC_IDS, language),
      });
  }
}

/** Replies in the language of `text`, reading only the data of the user's own elders. */
export async function composeReply(
  context: Context,
  user: CurrentUser,
  text: string,
  pendingQuestion?: PendingQuestion,
): Promise<ComposedReply> {
  const familyElders = await listElders(context, user.id);
  const question = { text, user, familyElders, language: detectLanguage(text, user.language) };
  const classification = classifyQuestion(text);

  const isElderName = familyElders.some(elder => elder.name === text);
  const namesElder =
    isElderName ||
    (classification.kind === 'unknown' && selectElder(text, familyElders).kind === 'selected');
  if (pendingQuestion && namesElder) {
    const language = detectLanguage(pendingQuestion.text, user.language);
    return replyFromElderData(context, { ...question, language }, pendingQuestion.intent);
  }
  return replyToClassification(
    context,
    question,
    classification.kind === 'unknown' ? classifyQuestion(removeNames(question)) : classification,
  );
}
