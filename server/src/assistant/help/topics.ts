import type { HelpTopic, HelpTopicId } from './topic.js';
import { ACCOUNT_TOPICS } from './topics/account.topics.js';
import { BOOKING_TOPICS } from './topics/booking.topics.js';
import { CARE_TOPICS } from './topics/care.topics.js';
import { CARER_TOPICS } from './topics/carer.topics.js';
import { FAMILY_TOPICS } from './topics/family.topics.js';
import { PAYMENT_TOPICS } from './topics/payment.topics.js';
import { SERVICE_TOPICS } from './topics/service.topics.js';

export const HELP_TOPICS: Record<HelpTopicId, HelpTopic> = {
  ...SERVICE_TOPICS,
  ...BOOKING_TOPICS,
  ...CARER_TOPICS,
  ...PAYMENT_TOPICS,
  ...CARE_TOPICS,
  ...FAMILY_TOPICS,
  ...ACCOUNT_TOPICS,
};

export const HELP_TOPIC_IDS = Object.keys(HELP_TOPICS) as HelpTopicId[];
