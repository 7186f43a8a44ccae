import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { IconButton } from '@/components/ui/IconButton';

export function ReportContentButton({
  target,
}: Pick<ComponentProps<typeof ReportSheet>, 'target'>): ReactElement {
  const { t } = useTranslation('community');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        label={t('report')}
        icon="flag-outline"
        color="muted"
        onPress={() => setIsSheetVisible(true)}
      />
      <ReportSheet
        target={target}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
