import { createId } from '../../../api/createId';
import {
  api,
  useSendAssistantMessageMutation,
  type AssistantMessage,
} from '../../../api/generated';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePagedQuery, type PagedQuery } from '../../../hooks/usePagedQuery';

interface Thread {
  query: PagedQuery<{ items: AssistantMessage[]; nextCursor: string | null }>;
  /** Newest first. */
  messages: AssistantMessage[];
  /** The question that is being sent, or that failed with `sendError`. */
  pendingText: string | undefined;
  sendError: unknown;
  isSending: boolean;
  sendText: (text: string) => void;
  /** Sends the failed question again under the same ID, so that it is stored once. */
  retrySend: () => void;
  forgetLastSend: () => void;
}

export function useThread(): Thread {
  const query = usePagedQuery(api.endpoints.listAssistantMessages, {});
  const [sendMessage, lastSend] = useSendAssistantMessageMutation();
  useAnnouncement(lastSend.data?.text);

  const request = lastSend.originalArgs;
  const isListed = query.items.some(message => message.id === request?.body.id);
  return {
    query,
    // A reply is shown at once, before the refetched list contains it.
    messages: lastSend.data && !isListed ? [lastSend.data, ...query.items] : query.items,
    pendingText: lastSend.data || isListed ? undefined : request?.body.text,
    sendError: lastSend.error,
    isSending: lastSend.isLoading,
    sendText: text => sendMessage({ body: { id: createId(), text } }),
    retrySend: () => request && sendMessage(request),
    forgetLastSend: lastSend.reset,
  };
}
