import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { useListChatMessagesInfiniteQuery, type ChatMessage } from '../../api/assistantApi';
import { toApiError } from '../../api/errors';
import { Banner } from '../../design/Banner';
import { Button } from '../../design/Button';
import { FadeIn } from '../../design/FadeIn';
import { screenContentStyle } from '../../design/Screen';
import { ScrollEdge } from '../../design/ScrollEdge';
import { Skeleton } from '../../design/Skeleton';
import { LiveText } from '../../design/LiveText';
import { spacing } from '../../design/tokens';
import { useScrollEdges } from '../../design/useScrollEdges';
import { selectCanEdit } from '../../records/selectors';
import { useAppSelector } from '../../state/hooks';
import { useStoredDraft } from '../../state/useStoredDraft';
import { useIsOnline } from '../../sync/hooks';
import { useReconnectEffect } from '../../sync/useReconnectEffect';
import { ConsentSheet } from '../ConsentSheet';
import { Disclosure } from '../Disclosure';
import { RequestErrorBanner } from '../RequestErrorBanner';
import { requestAnswer } from '../requests';
import { useAssistantRequest } from '../useAssistantRequest';
import { Answer } from './Answer';
import { AssistantMessage } from './AssistantMessage';
import { ChatComposer } from './ChatComposer';
import { ChatIntro } from './ChatIntro';
import { QuestionBubble } from './QuestionBubble';
import { useThreadScroll } from './useThreadScroll';

interface ChatProps {
  boardId: string;
  onSelectCard: (cardId: string) => void;
}

export function Chat({ boardId, onSelectCard }: ChatProps) {
  const isOnline = useIsOnline();
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const { text, setText, clearText } = useStoredDraft(`question/${boardId}`);
  const { scrollRef, scrollToLatest, setIsFollowing, measureEarlierContent } = useThreadScroll();
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges();

  const history = useListChatMessagesInfiniteQuery(boardId);
  useReconnectEffect(history.refetch);
  const messages = history.data?.pages.flatMap(page => page.messages).reverse() ?? [];

  const { state, startRequest, retryRequest, consentProps } = useAssistantRequest({
    action: 'chat',
    buildRequest: (question: string, attempt) => requestAnswer(boardId, question, attempt),
    onSend: question => {
      setIsFollowing(true);
      if (text.trim() === question) {
        clearText();
      }
    },
    onSuccess: answer => AccessibilityInfo.announceForAccessibility(answer.text),
  });
  const hasPendingQuestion = state.status === 'loading' || state.status === 'failed';
  const isEmpty = messages.length === 0 && !hasPendingQuestion;

  const latestAnswer = hasPendingQuestion ? undefined : messages.at(-1);

  function renderMessage(message: ChatMessage) {
    return message.role === 'user' ? (
      <QuestionBubble key={message.id} text={message.text} />
    ) : (
      <Answer key={message.id} {...{ boardId, message, onSelectCard }} />
    );
  }

  function loadEarlierMessages() {
    setIsFollowing(false);
    void history.fetchNextPage();
  }

  return (
    <>
      <ScrollEdge isVisible={hasContentAbove} />
      <ScrollView
        ref={scrollRef}
        {...scrollProps}
        contentContainerStyle={styles.thread}
        keyboardShouldPersistTaps="handled"
        onLayout={event => {
          scrollProps.onLayout(event);
          scrollToLatest();
        }}
        onContentSizeChange={(width, height) => {
          scrollProps.onContentSizeChange(width, height);
          scrollToLatest();
        }}
        onScrollBeginDrag={() => setIsFollowing(false)}
      >
        <View style={styles.earlierContent} onLayout={measureEarlierContent}>
          <Disclosure />
          {history.error && isOnline && (
            <RequestErrorBanner error={toApiError(history.error)} onRetry={history.refetch} />
          )}
          {history.hasNextPage && (
            <Button
              label="Show earlier questions"
              variant="link"
              size="small"
              isLoading={history.isFetchingNextPage}
              onPress={loadEarlierMessages}
            />
          )}
          {messages.filter(message => message !== latestAnswer).map(renderMessage)}
          {hasPendingQuestion && <QuestionBubble text={state.input} />}
        </View>
        {history.isLoading && (
          <>
            <Skeleton width="60%" height={42} radius={18} style={styles.questionSkeleton} />
            <Skeleton width="85%" height={72} />
          </>
        )}
        {isEmpty && !history.isLoading && (
          <ChatIntro canAsk={isOnline && canEdit} onAsk={startRequest} />
        )}
        {latestAnswer && <FadeIn key={latestAnswer.id}>{renderMessage(latestAnswer)}</FadeIn>}
        {state.status === 'loading' && (
          <AssistantMessage expression="thinking">
            <LiveText variant="assistant" color="textMuted">
              Reading your board…
            </LiveText>
            <Skeleton width="90%" />
            <Skeleton width="55%" />
          </AssistantMessage>
        )}
        {state.status === 'failed' && (
          <RequestErrorBanner error={state.error} onRetry={retryRequest} />
        )}
      </ScrollView>
      <ScrollEdge isVisible={hasContentBelow && !isEmpty} />
      {canEdit ? (
        <ChatComposer
          text={text}
          isBusy={state.status === 'loading'}
          onChangeText={setText}
          onAsk={startRequest}
        />
      ) : (
        <View style={styles.notice}>
          <Banner tone="neutral" icon="eye-outline" message="Only editors can ask this board." />
        </View>
      )}
      <ConsentSheet {...consentProps} />
    </>
  );
}

const styles = StyleSheet.create({
  thread: { ...screenContentStyle, gap: spacing.md, paddingBottom: spacing.lg },
  earlierContent: { gap: spacing.md },
  questionSkeleton: { alignSelf: 'flex-end' },
  notice: { ...screenContentStyle, flexGrow: 0 },
});
