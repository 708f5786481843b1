import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../assistant/OfflineBanner';
import { refreshAccount } from '../auth/session';
import { PaywallIntro } from '../billing/PaywallIntro';
import { PaywallTerms } from '../billing/PaywallTerms';
import { ProductList } from '../billing/ProductList';
import { PurchaseNotice } from '../billing/PurchaseNotice';
import { selectIsSubscriber } from '../billing/receipts';
import { useProducts } from '../billing/useProducts';
import { usePurchase } from '../billing/usePurchase';
import { Button } from '../design/Button';
import { Screen } from '../design/Screen';
import { spacing } from '../design/tokens';
import { useAvailableHeight } from '../design/useAvailableHeight';
import { useIsShort } from '../design/useIsShort';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';

/** Below this height the terms scroll with the offer, and only the button stays on screen. */
const MIN_HEIGHT_FOR_FIXED_TERMS = 720;

/** Closes itself once the account has the paid plan. The screen below then continues its action. */
export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const closeRoute = useEffectEvent(useCloseRoute());
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const { products, loadProducts } = useProducts();
  const { state, purchaseProduct, confirmReceipt } = usePurchase();
  const isCompact = useAvailableHeight() < MIN_HEIGHT_FOR_FIXED_TERMS;
  const isShort = useIsShort();
  const [period, setPeriod] = useState('year');
  const selectedProduct = products?.find(product => product.period === period) ?? products?.[0];

  // The plan may have been bought on another device, or granted.
  useEffect(() => void dispatch(refreshAccount()), [dispatch]);
  useEffect(() => {
    if (isSubscriber) {
      closeRoute();
    }
  }, [isSubscriber]);

  function renderAction() {
    if (!isOnline) {
      return <OfflineBanner />;
    }
    if (state.status === 'unconfirmed') {
      return <Button label="Confirm purchase" onPress={() => confirmReceipt(state.receipt)} />;
    }
    if (selectedProduct === undefined) {
      return products && <Button label="Try again" variant="secondary" onPress={loadProducts} />;
    }
    return (
      <Button
        label={`Subscribe for ${selectedProduct.displayPrice} a ${selectedProduct.period}`}
        isLoading={state.status === 'loading'}
        disabled={state.status === 'pending'}
        onPress={() => purchaseProduct(selectedProduct.id)}
      />
    );
  }

  const terms = <PaywallTerms hasProducts={products?.length !== 0} />;
  return (
    <Screen
      leading="close"
      contentStyle={[styles.content, isShort && styles.shortContent]}
      footer={
        <>
          <PurchaseNotice state={state} />
          {renderAction()}
          {!isCompact && terms}
        </>
      }
    >
      <View style={[styles.offer, isShort && styles.shortOffer]}>
        <View style={isShort && styles.column}>
          <PaywallIntro reason={route.params.reason} />
        </View>
        <View style={isShort && styles.column}>
          <ProductList
            products={products}
            selectedProduct={selectedProduct}
            onSelect={product => setPeriod(product.period)}
          />
        </View>
      </View>
      {isCompact && terms}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.xs },
  shortContent: { maxWidth: 680 },
  offer: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  shortOffer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  column: { flex: 1 },
});
