import {
  getMembershipStatus,
  type MembershipStatus,
} from '@cuebird/domain/membership/subscription';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useMembershipQuery } from '@/data/membership';
import { useAccount } from '@/hooks/useAccount';
import { showErrorToast } from '@/services/toasts';

import { APP_STORE } from './appStore';
import { BenefitTable } from './BenefitTable';
import { MembershipBanner } from './MembershipBanner';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchasesClosedNotice } from './PurchasesClosedNotice';

/** The paywall for a free learner, and the state of the subscription for a member. */
export function MembershipView({ onDone }: { onDone?(): void }): ReactElement {
  const { t } = useTranslation(['membership', 'common']);
  const { billing } = useAccount().services;
  const query = useMembershipQuery();

  function renderMemberFooter(status: MembershipStatus): ReactElement | undefined {
    if (status === 'granted') return onDone && <Button label={t('common:done')} onPress={onDone} />;
    const needsAttention = status !== 'active';
    return (
      <>
        <Button
          label={t('manage')}
          icon="open-outline"
          variant={needsAttention ? 'primary' : 'soft'}
          onPress={() => openURL(APP_STORE.subscriptionsUrl).catch(showErrorToast)}
        />
        {onDone && !needsAttention && <Button label={t('common:done')} onPress={onDone} />}
      </>
    );
  }

  function renderFooter(): ReactElement | undefined {
    if (!query.data) return undefined;
    if (query.data.isMember)
      return renderMemberFooter(getMembershipStatus(query.data.subscription));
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
