import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useMembershipQuery } from '@/data/membership';
import { useAccount } from '@/hooks/useAccount';

import { BenefitTable } from './BenefitTable';
import { MembershipBanner } from './MembershipBanner';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchasesClosedNotice } from './PurchasesClosedNotice';

/** The paywall for a free learner, and the state of the subscription for a member. */
export function MembershipView({ onDone }: { onDone?(): void }): ReactElement {
  const { t } = useTranslation(['membership', 'common']);
  const { billing } = useAccount().services;
  const query = useMembershipQuery();

  function renderFooter(): ReactElement | undefined {
    if (!query.data) return undefined;
    if (query.data.isMember) return onDone && <Button label={t('common:done')} onPress={onDone} />;
    if (!billing || !query.data.arePurchasesOpen) return <PurchasesClosedNotice />;
    return <PurchaseFooter billing={billing} />;
  }

  return (
    <Screen title={t('title')} headerKind="close" onRefresh={query.refetch} footer={renderFooter()}>
      <QueryView query={query} skeleton={<SkeletonList heights={[132, 400]} />}>
        {({ subscription }) => (
          <>
            <MembershipBanner subscription={subscription} />
            <BenefitTable />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
