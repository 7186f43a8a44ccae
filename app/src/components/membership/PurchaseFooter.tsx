import { ApiRefusal } from '@cuebird/domain/api/responses';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useMonthlyProductQuery } from '@/data/membership';
import { useAccount } from '@/hooks/useAccount';
import { describeError } from '@/i18n/describeError';
import type { Billing } from '@/services/billing';
import { createPurchaseService } from '@/services/purchases';
import { showToast } from '@/services/toasts';

import { APP_STORE } from './appStore';
import { PurchasesClosedNotice } from './PurchasesClosedNotice';

type StoreRequest = { kind: 'purchase'; productId: string } | { kind: 'restore' };

export function PurchaseFooter({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation(['membership', 'common']);
  const navigation = useNavigation();
  const purchaseService = useAccount().getService(createPurchaseService);
  const productQuery = useMonthlyProductQuery(billing);
  const storeCall = useMutation({
    mutationFn: (request: StoreRequest) =>
      request.kind === 'purchase'
        ? purchaseService.purchaseProduct(billing, request.productId)
        : purchaseService.restorePurchase(billing),
    // The footer is gone by then, so success is announced in a toast.
    onSuccess(outcome) {
      if (outcome === 'purchased' || outcome === 'restored')
        showToast({ message: t(`outcomes.${outcome}`) });
    },
  });

  const product = productQuery.data;
  if (product === null) return <PurchasesClosedNotice />;
  const { data: outcome, error } = storeCall;
  const pendingKind = storeCall.isPending ? storeCall.variables.kind : null;
  return (
    <>
      {outcome && (
        <Notice
          tint={outcome === 'declined' ? 'weak' : 'primary'}
          message={t(`outcomes.${outcome}`)}
        />
      )}
      {error && (
        <Notice
          tint="weak"
          message={error instanceof ApiRefusal ? describeError(error) : t('storeUnreachable')}
        />
      )}
      {productQuery.isPending && <Skeleton height={52} />}
      {productQuery.isLoadingError && (
        <Notice
          tint="weak"
          message={t('storeUnreachable')}
          action={{ label: t('common:retry'), onPress: productQuery.refetch }}
        />
      )}
      {product && (
        <Button
          label={t('subscribe', { price: product.displayPrice })}
          isLoading={pendingKind === 'purchase'}
          isDisabled={pendingKind === 'restore' || outcome === 'unconfirmed'}
          onPress={() => storeCall.mutate({ kind: 'purchase', productId: product.productId })}
        />
      )}
      <Text variant="caption" color="muted" align="center">
        {t('renewalTerms', { store: APP_STORE.name })}
      </Text>
      <Row wrap justify="space-evenly">
        <Button
          label={t('restore')}
          variant="plain"
          size="small"
          isLoading={pendingKind === 'restore'}
          isDisabled={pendingKind === 'purchase'}
          onPress={() => storeCall.mutate({ kind: 'restore' })}
        />
        {(['terms', 'privacy'] as const).map((document) => (
          <Button
            key={document}
            label={t(document)}
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </Row>
    </>
  );
}
