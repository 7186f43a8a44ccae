import type { UploadSummary } from '@cuebird/domain/uploads/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/tokens';

import { TransferProgress } from './TransferProgress';
import { UploadCover } from './UploadCover';
import { UploadStateBadge } from './UploadStateBadge';
import { useUploadTexts } from './useUploadTexts';

interface Props {
  upload: UploadSummary;
  isSelected: boolean;
  onPress(): void;
}

export function UploadRow({ upload, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const { summary, problem } = useUploadTexts(upload);
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Touchable
        label={`${upload.title}, ${t(`states.${upload.state}`)}`}
        onPress={() => onPress()}
      >
        <Column gap="sm">
          <Row gap="md">
            <UploadCover upload={upload} aspectRatio={4 / 3} />
            <Column fill gap="xs">
              <Text variant="row" numberOfLines={2}>
                {upload.title}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {summary}
              </Text>
              <UploadStateBadge state={upload.state} />
            </Column>
          </Row>
          {problem !== null && (
            <Text variant="caption" color="weak" numberOfLines={3}>
              {problem}
            </Text>
          )}
        </Column>
      </Touchable>
      {upload.state === 'uploading' && <TransferProgress upload={upload} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
