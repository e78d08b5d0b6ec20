import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Button, Notice, Skeleton } from '../../../components';
import { selectIsOffline } from '../../../state';
import { maxCompactFontScale, spacing, typography } from '../../../theme';
import { strings } from '../../../translations';
import { useStorePrice } from '../hooks/useStorePrice';

function PriceRow({ price }) {
  return (
    <View style={styles.priceRow}>
      <AppText variant="heading" maxFontSizeMultiplier={maxCompactFontScale}>
        {price}
        <AppText maxFontSizeMultiplier={maxCompactFontScale}>
          {strings.plus.pricePeriod}
        </AppText>
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={maxCompactFontScale}
      >
        {strings.plus.cancelAnyTime}
      </AppText>
    </View>
  );
}

/** @param props.request The result of `useStoreRequest`. */
export function PurchaseFooter({ request }) {
  const isOffline = useSelector(selectIsOffline);
  const { price, loadPrice } = useStorePrice({ isOffline });

  if (request.hasUnconfirmedPurchase) {
    return (
      <>
        {request.notice && <Notice {...request.notice} />}
        <Button
          label={strings.plus.confirmPurchase}
          isLoading={request.isRestoring}
          onPress={request.startRestore}
        />
      </>
    );
  }
  if (isOffline) {
    return (
      <>
        <Notice icon="cloud-offline-outline" {...strings.plus.offline} />
        <Button disabled label={strings.plus.subscribe} />
      </>
    );
  }
  if (price === null) {
    return (
      <>
        <Notice {...(request.notice ?? strings.plus.unavailable)} />
        <Button
          variant="secondary"
          label={strings.common.tryAgain}
          onPress={loadPrice}
        />
      </>
    );
  }
  return (
    <>
      {request.notice && <Notice {...request.notice} />}
      {price ? (
        <PriceRow price={price} />
      ) : (
        <Skeleton height={typography.heading.lineHeight} />
      )}
      <Button
        label={strings.plus.subscribe}
        disabled={!price || request.isRestoring}
        isLoading={request.isPurchasing}
        onPress={request.startPurchase}
      />
    </>
  );
}

const styles = StyleSheet.create({
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
