import { useEffect, useEffectEvent } from 'react';

import { BUILT_IN_PERSPECTIVES } from '../assistant/builtInPerspectives';
import { ConsentSheet } from '../assistant/ConsentSheet';
import { Disclosure } from '../assistant/Disclosure';
import { OfflineBanner } from '../assistant/OfflineBanner';
import { CustomPerspectiveList } from '../assistant/perspectives/CustomPerspectiveList';
import { PerspectiveRow } from '../assistant/perspectives/PerspectiveRow';
import { RequestErrorBanner } from '../assistant/RequestErrorBanner';
import { requestSuggestion } from '../assistant/requests';
import { useAssistantRequest } from '../assistant/useAssistantRequest';
import { formatRemainingCount } from '../billing/quota';
import { useRemainingCount } from '../billing/useRemainingCount';
import { AssistantAvatar } from '../design/AssistantAvatar';
import { Banner } from '../design/Banner';
import { Panel } from '../design/Panel';
import { RouteSheet } from '../design/RouteSheet';
import { showToast } from '../design/toast';
import { useIsNarrow } from '../design/useIsNarrow';
import { useSheet } from '../design/useSheet';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { selectCanEdit } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';

export function PerspectivePickerScreen({ route, navigation }: ScreenProps<'PerspectivePicker'>) {
  const { boardId, cardId, perspectiveId: initialPerspectiveId } = route.params;
  const closeRoute = useCloseRoute();
  const avatarSize = useIsNarrow() ? 36 : 56;
  const isOnline = useIsOnline();
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const remainingCount = useRemainingCount('suggestion');
  const { sheetRef, closeSheet } = useSheet();

  function showSuggestion(suggestionId: string) {
    // The outline is the way to work without the canvas, so its users stay off the canvas.
    if (navigation.getState().routes.at(-2)?.name === 'Outline') {
      closeRoute();
      showToast({ message: 'Quibble added a suggestion under the card.' });
    } else {
      navigation.popTo('Board', { boardId, focusSuggestionId: suggestionId });
    }
  }

  const { state, startRequest, retryRequest, consentProps } = useAssistantRequest({
    action: 'suggestion',
    buildRequest: (perspectiveId: string, attempt) =>
      requestSuggestion(boardId, { cardId, perspectiveId }, attempt),
    onSuccess: suggestionId => closeSheet(() => showSuggestion(suggestionId)),
  });
  const loadingId = state.status === 'loading' ? state.input : undefined;
  const isAvailable = isOnline && canEdit;

  const askInitialPerspective = useEffectEvent(() => {
    if (initialPerspectiveId !== undefined && isAvailable) {
      startRequest(initialPerspectiveId);
    }
  });
  useEffect(() => askInitialPerspective(), []);

  function renderNotice() {
    if (!canEdit) {
      return (
        <Banner
          tone="neutral"
          icon="eye-outline"
          message="Only editors can ask for a perspective."
        />
      );
    }
    if (!isOnline) {
      return <OfflineBanner />;
    }
    return (
      state.status === 'failed' && <RequestErrorBanner error={state.error} onRetry={retryRequest} />
    );
  }

  return (
    <RouteSheet
      ref={sheetRef}
      title="Who should I be?"
      subtitle={formatRemainingCount(remainingCount, 'suggestion')}
      leading={
        <AssistantAvatar expression={loadingId ? 'thinking' : 'sceptical'} size={avatarSize} />
      }
      footer={renderNotice()}
      onClose={closeRoute}
    >
      <Panel>
        {BUILT_IN_PERSPECTIVES.map(perspective => (
          <PerspectiveRow
            key={perspective.id}
            name={perspective.name}
            description={perspective.prompt}
            appearance={perspective}
            isLoading={perspective.id === loadingId}
            disabled={!isAvailable || (loadingId !== undefined && loadingId !== perspective.id)}
            onPress={() => startRequest(perspective.id)}
          />
        ))}
      </Panel>
      <CustomPerspectiveList
        loadingId={loadingId}
        disabled={!canEdit}
        onSelect={perspective => startRequest(perspective.id)}
      />
      <Disclosure />
      <ConsentSheet {...consentProps} />
    </RouteSheet>
  );
}
