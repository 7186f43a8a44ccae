import {
  createReportEndpoint,
  listReportedItemsEndpoint,
} from '@cuebird/domain/moderation/endpoints';
import {
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from '@cuebird/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEndpointMutation } from '@/data/endpointHooks';
import { showToast } from '@/services/toasts';

interface Props {
  target: ReportTarget;
  isVisible: boolean;
  onClose(): void;
}

/** Lets a learner report a work, clip, episode or profile to the moderators. */
export function ReportSheet({ target, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation('moderation');
  const [reason, setReason] = useState<ReportReason | null>(null);

  function closeSheet(): void {
    setReason(null);
    onClose();
  }

  const reportMutation = useEndpointMutation(createReportEndpoint, {
    invalidates: [listReportedItemsEndpoint],
    onSuccess() {
      closeSheet();
      showToast({ message: t('report.sent') });
    },
  });

  return (
    <Sheet isVisible={isVisible} title={t(`report.titles.${target.kind}`)} onClose={closeSheet}>
      <Text color="muted">{t('report.hint')}</Text>
      <OptionList<ReportReason>
        options={REPORT_REASONS.map((value) => ({ value, title: t(`reportReasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <Button
        label={t('report.send')}
        isDisabled={reason === null}
        isLoading={reportMutation.isPending}
        onPress={() => reason && reportMutation.mutate({ body: { target, reason } })}
      />
    </Sheet>
  );
}
