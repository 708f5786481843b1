import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { OfflineBanner } from '../assistant/OfflineBanner';
import { LegalLinks } from '../auth/LegalLinks';
import { refreshAccount } from '../auth/session';
import { PaywallIntro } from '../billing/PaywallIntro';
import { getSavingPercentage } from '../billing/prices';
import { ProductOption } from '../billing/ProductOption';
import { PurchaseNotice } from '../billing/PurchaseNotice';
import { selectIsSubscriber } from '../billing/receipts';
import { useProducts } from '../billing/useProducts';
import { usePurchase } from '../billing/usePurchase';
import { useRestorePurchases } from '../billing/useRestorePurchases';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { Screen } from '../design/Screen';
import { Skeleton } from '../design/Skeleton';
import { Text } from '../design/Text';
import { radii, spacing } from '../design/tokens';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';

/** Closes itself once the account has the paid plan. The screen below then continues its action. */
export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const { products, loadProducts } = useProducts();
  const { state, purchaseProduct, confirmReceipt } = usePurchase();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const [period, setPeriod] = useState('year');
  const selectedProduct = products?.find(product => product.period === period) ?? products?.[0];

  // The plan may have been bought on another device, or granted.
  useEffect(() => void dispatch(refreshAccount()), [dispatch]);
  useEffect(() => {
    if (isSubscriber) {
      navigation.goBack();
    }
  }, [isSubscriber, navigation]);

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

  return (
    <Screen leading="close" contentStyle={styles.content}>
      <PaywallIntro reason={route.params.reason} />
      {products === null &&
        [0, 1].map(key => <Skeleton key={key} height={68} radius={radii.large} />)}
      {products?.length === 0 && (
        <Banner
          icon="store-off-outline"
          message="Subscriptions aren’t available on this device right now."
        />
      )}
      {products && selectedProduct && (
        <View role="radiogroup" aria-label="Billing period" style={styles.options}>
          {products.map(product => (
            <ProductOption
              key={product.id}
              product={product}
              savingPercentage={getSavingPercentage(product, products)}
              isSelected={product === selectedProduct}
              onSelect={() => setPeriod(product.period)}
            />
          ))}
        </View>
      )}
      <View style={styles.checkout}>
        <PurchaseNotice state={state} />
        {renderAction()}
        <Text variant="caption" color="textMuted" align="center">
          Renews until cancelled. Fair use: {LIMITS.fairUseRequestsPerHour} requests an hour.
          Boards, sketches and sharing stay free.
        </Text>
        <View style={styles.links}>
          <Button
            label="Restore"
            variant="link"
            size="small"
            isLoading={isRestoring}
            disabled={!isOnline}
            onPress={restorePurchases}
          />
          <LegalLinks />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.xs },
  options: { gap: spacing.md },
  checkout: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
