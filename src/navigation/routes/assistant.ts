import { ChatScreen } from '../../screens/Assistant/Chat';
import type { Route } from '../types';

export type AssistantParams = { ElderAssistant: undefined };

export const assistantRoutes: Route[] = [
  { tab: 'Assistant', component: ChatScreen, roles: ['relative'] },
  // Only four tab labels fit at an elder's text size, so their home has a tile for the assistant.
  { name: 'ElderAssistant', component: ChatScreen, roles: ['elder'], path: 'assistant' },
];
