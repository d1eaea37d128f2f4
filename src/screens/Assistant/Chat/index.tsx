import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { AssistantMessage } from '../../../api/generated';
import { Button, EmptyState, QueryView, Screen, Stack } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { spacing } from '../../../theme';
import { AmbulanceButton } from '../../Emergency/AmbulanceButton';
import { ClearHistoryButton } from './ClearHistoryButton';
import { Exchange } from './Exchange';
import { InputBar } from './InputBar';
import { PendingExchange } from './PendingExchange';
import { useThread, type PendingQuestion } from './useThread';

const STARTER_KEYS = ['nextJob', 'doses', 'prices', 'cancel'] as const;
const THREAD_PADDING = spacing.md;

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const thread = useThread();
  const { query, messages, pendingQuestions } = thread;
  const [draft, setDraft] = useState('');
  const listRef = useRef<FlatList<AssistantMessage>>(null);
  const listHeight = useRef(0);
  const hasPendingQuestions = pendingQuestions.length > 0;
  const hasThread = messages.length > 0 || hasPendingQuestions;

  function sendText(text: string): void {
    void thread.sendQuestion(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /**
   * The inverted list rests on a reply's last line, so a long one is scrolled back to its start.
   * An emergency reply is not, because its call buttons are at the end.
   */
  function revealReply({ id, kind }: AssistantMessage, exchangeHeight: number): void {
    const offset = exchangeHeight + THREAD_PADDING - listHeight.current;
    if (id === thread.reply?.id && kind !== 'emergency' && offset > 0) {
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }

  function sendDraft(): void {
    sendText(draft.trim());
    setDraft('');
  }

  function editQuestion({ id, text }: PendingQuestion): void {
    setDraft(`${text} ${draft}`.trim());
    thread.removeQuestion(id);
  }

  return (
    <Screen
      title={t('assistant.title')}
      subtitle={hasThread ? undefined : t('assistant.subtitle')}
      action={messages.length > 0 && <ClearHistoryButton onCleared={thread.resetThread} />}
      query={query}
      isScrollable={!hasThread}
      footer={
        <InputBar
          draft={draft}
          isSending={thread.isSending}
          onChangeDraft={setDraft}
          onSend={sendDraft}
        />
      }
    >
      {hasThread ? (
        <FlatList
          ref={listRef}
          inverted
          data={messages}
          keyExtractor={message => message.id}
          renderItem={({ item, index }) => (
            <Exchange
              message={item}
              onSend={index === 0 && !hasPendingQuestions && isOnline ? sendText : undefined}
              onLayout={event => revealReply(item, event.nativeEvent.layout.height)}
            />
          )}
          ListHeaderComponent={
            hasPendingQuestions ? (
              <Stack gap="sm">
                {pendingQuestions.map(question => (
                  <PendingExchange
                    key={question.id}
                    question={question}
                    onRetry={() => thread.sendQuestion(question.text, question.id)}
                    onEdit={() => editQuestion(question)}
                  />
                ))}
                {isOnline && pendingQuestions.some(({ error }) => error) && <AmbulanceButton />}
              </Stack>
            ) : null
          }
          onLayout={event => {
            listHeight.current = event.nativeEvent.layout.height;
          }}
          onEndReached={query.loadMore}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.thread}
        />
      ) : (
        <QueryView query={query}>
          {() => (
            <EmptyState
              illustration="chat"
              title={t('assistant.welcomeTitle')}
              message={t('assistant.welcomeMessage')}
            >
              {STARTER_KEYS.map(key => (
                <Button
                  key={key}
                  label={t(`assistant.starters.${key}`)}
                  variant="tinted"
                  size="compact"
                  isDisabled={!isOnline}
                  onPress={() => sendText(t(`assistant.starters.${key}`))}
                />
              ))}
            </EmptyState>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: {
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingVertical: THREAD_PADDING,
  },
});
