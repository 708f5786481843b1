import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useGetPlanQuery } from '../api/assistantApi';
import { getErrorMessage } from '../api/errors';
import { ConsentSheet } from '../assistant/ConsentSheet';
import { Disclosure } from '../assistant/Disclosure';
import { getRequestErrorMessage } from '../assistant/messages';
import { OfflineBanner } from '../assistant/OfflineBanner';
import { MissingPlanState } from '../assistant/plan/MissingPlanState';
import { PlanActions } from '../assistant/plan/PlanActions';
import { PlanDocument, PlanSkeleton } from '../assistant/plan/PlanDocument';
import { RequestErrorBanner } from '../assistant/RequestErrorBanner';
import { requestPlan } from '../assistant/requests';
import { useAssistantRequest } from '../assistant/useAssistantRequest';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { ErrorState } from '../design/ErrorState';
import { IconButton } from '../design/IconButton';
import { Screen } from '../design/Screen';
import { spacing } from '../design/tokens';
import type { ScreenProps } from '../navigation/routes';
import { selectBoardRecords, selectBoardState, selectCanEdit } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';
import { useReconnectEffect } from '../sync/useReconnectEffect';

export function PlanDraftScreen({ route }: ScreenProps<'PlanDraft'>) {
  const { boardId } = route.params;
  const isOnline = useIsOnline();
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const hasCards = useAppSelector(state => Boolean(selectBoardRecords(state, boardId)?.cards.size));
  const revision = useAppSelector(state => selectBoardState(state, boardId)?.revision ?? 0);

  const query = useGetPlanQuery(boardId, { refetchOnMountOrArgChange: true });
  useReconnectEffect(query.refetch);
  const plan = query.data?.plan;
  const { state, startRequest, consentProps } = useAssistantRequest({
    action: 'plan',
    buildRequest: requestPlan,
  });
  const isGenerating = state.status === 'loading';
  const canGenerate = canEdit && isOnline && hasCards && !isGenerating;
  const generatePlan = () => startRequest(boardId);

  // Opening the screen is the request for a first plan.
  const hasStartedRef = useRef(false);
  const shouldGenerate = plan === null && !query.isFetching && canGenerate;
  const generateFirstPlan = useEffectEvent(generatePlan);
  useEffect(() => {
    if (shouldGenerate && !hasStartedRef.current) {
      hasStartedRef.current = true;
      generateFirstPlan();
    }
  }, [shouldGenerate]);

  const hasActions = plan && !isGenerating;

  function renderNotice(planRevision: number) {
    if (!isOnline) {
      return <OfflineBanner />;
    }
    if (state.status === 'failed') {
      return <RequestErrorBanner error={state.error} onRetry={generatePlan} />;
    }
    const action = canGenerate && (
      <Button label="Update" variant="link" size="small" onPress={generatePlan} />
    );
    return (
      revision > planRevision && (
        <Banner message="The board has changed since this draft." action={action} />
      )
    );
  }

  function renderContent() {
    if (isGenerating || query.isLoading) {
      return <PlanSkeleton caption={isGenerating ? 'Boiling your board down…' : undefined} />;
    }
    if (plan) {
      return (
        <>
          {renderNotice(plan.boardRevision)}
          <PlanDocument plan={plan} />
          <Disclosure />
        </>
      );
    }
    if (!isOnline) {
      return (
        <ErrorState isOffline message="The plan draft will be here when you’re back online." />
      );
    }
    if (state.status === 'failed') {
      return (
        <ErrorState
          title="Couldn’t draft the plan"
          message={getRequestErrorMessage(state.error)}
          onRetry={generatePlan}
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState
          title="Couldn’t load the plan"
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      );
    }
    return <MissingPlanState canEdit={canEdit} hasCards={hasCards} onGenerate={generatePlan} />;
  }

  return (
    <Screen
      title="Plan draft"
      contentStyle={hasActions && styles.contentAboveActions}
      actions={
        plan &&
        canEdit && (
          <IconButton
            icon="refresh"
            label="Regenerate plan"
            disabled={!canGenerate}
            onPress={generatePlan}
          />
        )
      }
      footer={hasActions && <PlanActions plan={plan} />}
    >
      {renderContent()}
      <ConsentSheet {...consentProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  contentAboveActions: { paddingBottom: spacing.sm },
});
