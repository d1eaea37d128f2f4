import { useState } from 'react';

import { createId } from '../../../api/createId';
import {
  api,
  useSendAssistantMessageMutation,
  type AssistantMessage,
} from '../../../api/generated';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePagedQuery, type PagedQuery } from '../../../hooks/usePagedQuery';

/** A question that is being sent, or that failed with `error`. */
export interface PendingQuestion {
  id: string;
  text: string;
  error?: unknown;
}

interface Thread {
  query: PagedQuery<{ items: AssistantMessage[]; nextCursor: string | null }>;
  /** Newest first. */
  messages: AssistantMessage[];
  /** The answer to the last question that this screen sent. */
  reply: AssistantMessage | undefined;
  /** Oldest first. A failed question stays until it is answered or removed. */
  pendingQuestions: PendingQuestion[];
  isSending: boolean;
  /** A retry passes the failed question's `id`, so that the question is stored once. */
  sendQuestion: (text: string, id?: string) => Promise<void>;
  removeQuestion: (id: string) => void;
  /** Forgets what this screen holds besides the server's list. */
  resetThread: () => void;
}

export function useThread(): Thread {
  const query = usePagedQuery(api.endpoints.listAssistantMessages, {});
  const [sendMessage, lastSend] = useSendAssistantMessageMutation();
  const [questions, setQuestions] = useState<PendingQuestion[]>([]);
  const reply = lastSend.data;
  useAnnouncement(reply?.text);

  // A reply is shown at once, before the refetched list contains it.
  const messages =
    reply && !query.items.some(({ id }) => id === reply.id) ? [reply, ...query.items] : query.items;

  function removeQuestion(id: string): void {
    setQuestions(current => current.filter(question => question.id !== id));
  }

  async function sendQuestion(text: string, id = createId()): Promise<void> {
    removeQuestion(id);
    setQuestions(current => [...current, { id, text }]);
    const { error } = await sendMessage({ body: { id, text } });
    if (error) {
      setQuestions(current => current.map(item => (item.id === id ? { ...item, error } : item)));
    } else {
      removeQuestion(id);
    }
  }

  return {
    query,
    messages,
    reply,
    pendingQuestions: questions.filter(({ id }) => !messages.some(message => message.id === id)),
    isSending: lastSend.isLoading,
    sendQuestion,
    removeQuestion,
    resetThread() {
      lastSend.reset();
      setQuestions([]);
    },
  };
}
