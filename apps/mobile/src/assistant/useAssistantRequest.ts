import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { toApiError, type ApiError } from '../api/errors';
import { refreshAccount } from '../auth/session';
import { selectAccount } from '../auth/sessionSlice';
import { getRemainingCount, type MeteredAction } from '../billing/quota';
import { selectIsSubscriber } from '../billing/receipts';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch, useAppStore } from '../state/hooks';
import { savePreference, selectPreference, type Preference } from '../state/preferences';
import type { AppThunk } from '../state/store';
import { generateRecordId } from '../sync/edits';
import type { Attempt } from './requests';

const CONSENT: Preference<boolean> = { key: 'assistantConsent', defaultValue: false };

type RequestState<Input> =
  | { status: 'idle' }
  | { status: 'awaitingConsent' | 'awaitingPurchase' | 'loading'; input: Input }
  | { status: 'failed'; input: Input; error: ApiError };

interface AssistantRequestOptions<Input, Result> {
  action: MeteredAction;
  buildRequest: (input: Input, attempt: Attempt) => AppThunk<Promise<Result>>;
  /** Called once quota and consent are settled. */
  onSend?: (input: Input) => void;
  /** Not called after the request was cancelled or its screen was closed. */
  onSuccess?: (result: Result, input: Input) => void;
}

/**
 * Takes a request through the Paywall and the consent sheet, where needed, and continues it after
 * each. Render `<ConsentSheet {...consentProps} />` beside it.
 */
export function useAssistantRequest<Input, Result>({
  action,
  buildRequest,
  onSend,
  onSuccess,
}: AssistantRequestOptions<Input, Result>) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const [state, setState] = useState<RequestState<Input>>({ status: 'idle' });
  const requestIdsRef = useRef(new Map<string, string>());
  const controllerRef = useRef<AbortController>(null);

  function isQuotaUsed() {
    return getRemainingCount(selectAccount(store.getState()), action) === 0;
  }

  function openPaywall(input: Input) {
    setState({ status: 'awaitingPurchase', input });
    navigation.navigate('Paywall', { reason: action });
  }

  async function sendRequest(input: Input) {
    const inputKey = JSON.stringify([input]);
    const requestId = requestIdsRef.current.get(inputKey) ?? dispatch(generateRecordId());
    const controller = new AbortController();
    requestIdsRef.current.set(inputKey, requestId);
    controllerRef.current = controller;
    setState({ status: 'loading', input });
    onSend?.(input);
    try {
      const result = await dispatch(buildRequest(input, { requestId, signal: controller.signal }));
      void dispatch(refreshAccount());
      if (controllerRef.current === controller) {
        requestIdsRef.current.delete(inputKey);
        controllerRef.current = null;
        setState({ status: 'idle' });
        onSuccess?.(result, input);
      }
    } catch (cause) {
      const error = toApiError(cause);
      if (error.code === 'paywall') {
        await dispatch(refreshAccount());
      }
      if (controllerRef.current === controller) {
        controllerRef.current = null;
        if (error.code === 'paywall' && isQuotaUsed()) {
          openPaywall(input);
        } else {
          setState({ status: 'failed', input, error });
        }
      }
    }
  }

  function startRequest(input: Input) {
    if (controllerRef.current !== null) {
      return;
    }
    // A retry is always sent: the quota may have gone on the very result that was lost in transit.
    const isRetry = state.status === 'failed' && requestIdsRef.current.has(JSON.stringify([input]));
    if (!isRetry && isQuotaUsed()) {
      openPaywall(input);
    } else if (selectPreference(store.getState(), CONSENT)) {
      void sendRequest(input);
    } else {
      setState({ status: 'awaitingConsent', input });
    }
  }

  function retryRequest() {
    if (state.status !== 'idle') {
      startRequest(state.input);
    }
  }

  function cancelRequest() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }

  const continueAfterPaywall = useEffectEvent(() => {
    if (state.status === 'awaitingPurchase') {
      (selectIsSubscriber(store.getState()) ? retryRequest : cancelRequest)();
    }
  });
  useEffect(() => navigation.addListener('focus', () => continueAfterPaywall()), [navigation]);

  // A request outlives its screen, so that a result that is paid for still reaches the store.
  useEffect(
    () => () => {
      controllerRef.current = null;
    },
    []
  );

  const consentProps = {
    isOpen: state.status === 'awaitingConsent',
    onClose: cancelRequest,
    onConfirm: () => {
      dispatch(savePreference(CONSENT, true));
      retryRequest();
    },
  };

  return { state, startRequest, retryRequest, cancelRequest, consentProps };
}
