import type { UploadState } from '@cuebird/domain/uploads/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/theme';

import { STATE_APPEARANCES } from './uploadAppearance';

const STAGES = ['upload', 'prepare', 'review', 'public'] as const;
const COMPLETED_STAGE_COUNTS: Record<UploadState, number> = {
  uploading: 0,
  processing: 1,
  failed: 1,
  pending: 2,
  rejected: 2,
  approved: 4,
};

/** The four stages from upload to publication, with the current one marked. */
export function UploadStages({ state }: { state: UploadState }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('uploads');
  const completedCount = COMPLETED_STAGE_COUNTS[state];
  const { icon, tint } = STATE_APPEARANCES[state];
  return (
    <Row aria-hidden align="flex-start">
      {STAGES.map((stage, index) => (
        <Column key={stage} fill gap="xs">
          <Row gap="xs">
            <View
              style={[
                styles.connector,
                index <= completedCount && styles.completed,
                index === 0 && styles.hidden,
              ]}
            />
            {index < completedCount && <Icon name="checkmark-circle" color="primary" size={28} />}
            {index === completedCount && <Icon name={icon} tint={tint} size={28} />}
            {index > completedCount && <Icon name="ellipse-outline" color="faint" size={28} />}
            <View
              style={[
                styles.connector,
                index < completedCount && styles.completed,
                index === STAGES.length - 1 && styles.hidden,
              ]}
            />
          </Row>
          <Text
            variant="caption"
            align="center"
            weight={index === completedCount ? 'semibold' : 'regular'}
            color={index === completedCount ? 'text' : 'muted'}
          >
            {t(`stages.${stage}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  completed: { backgroundColor: colors.primary },
  hidden: { opacity: 0 },
}));
