import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { MicrophoneSheet } from '@/components/scoring/MicrophoneSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useActivityTimer } from '@/hooks/useActivityTimer';
import type { DraftSource } from '@/hooks/useDraft';
import { useLayout } from '@/hooks/useLayout';
import { RADIUS, SPACING } from '@/theme/tokens';

import { LineChips } from './LineChips';
import { LineList } from './LineList';
import { LinePanel } from './LinePanel';
import { NextLinePreview } from './NextLinePreview';
import { StudioControls } from './StudioControls';
import { StudioVideo } from './StudioVideo';
import { useStudio } from './useStudio';

const VIDEO_HEIGHT_SHARES = { regular: 0.26, tall: 0.35 };

interface Props {
  source: DraftSource;
  initialLineIndex?: number;
}

export function Studio({ source, initialLineIndex }: Props): ReactElement {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const { isSplit, isTablet, isShort } = useLayout();
  const hasTallVideo = isTablet || (source.clip.aspectRatio < 1 && !isShort);
  const videoHeight =
    useWindowDimensions().height * VIDEO_HEIGHT_SHARES[hasTallVideo ? 'tall' : 'regular'];
  const studio = useStudio(source, initialLineIndex);
  const remainingCount = studio.unrecordedLines.length;
  useActivityTimer('pronunciation');

  function finishWork(): void {
    studio.draft.finishWork();
    navigation.dispatch(StackActions.replace('Report', { workId: source.workId }));
  }

  const controls = <StudioControls studio={studio} />;
  return (
    <Screen
      headerKind="close"
      title={source.clip.title}
      headerRight={
        <Row gap="sm">
          {isTablet && remainingCount > 0 && (
            <Text variant="caption" weight="semibold" color="muted">
              {t('linesToGo', { count: remainingCount })}
            </Text>
          )}
          <Button
            label={t('finish')}
            size="small"
            isDisabled={remainingCount > 0 || studio.isRecording}
            onPress={finishWork}
          />
        </Row>
      }
      isScrollable={false}
      contentWidth={isSplit ? 'wide' : 'regular'}
      footer={!isSplit && controls}
    >
      <Column
        fill
        gap="md"
        style={[isTablet && styles.tabletContent, isSplit && styles.splitContent]}
      >
        <Column fill={isSplit || !isTablet} gap={isTablet ? 'md' : 'xs'}>
          <StudioVideo
            studio={studio}
            style={[
              isSplit ? styles.splitVideo : { height: videoHeight },
              isTablet && styles.rounded,
            ]}
          />
          {isTablet ? (
            <Card gap="lg">
              <LinePanel studio={studio} />
              {isSplit && controls}
            </Card>
          ) : (
            <>
              <LineChips studio={studio} />
              <ScrollView contentContainerStyle={styles.scrollContent}>
                <Card>
                  <LinePanel studio={studio} />
                </Card>
                <NextLinePreview clip={studio.clip} line={studio.line} />
              </ScrollView>
            </>
          )}
        </Column>
        {isTablet && <LineList studio={studio} style={isSplit && styles.splitList} />}
      </Column>
      <MicrophoneSheet recorder={studio.recorder} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabletContent: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  splitContent: { flexDirection: 'row', gap: SPACING.lg, paddingBottom: SPACING.lg },
  splitList: { flexGrow: 0, width: '34%' },
  splitVideo: { flex: 1 },
  rounded: { borderRadius: RADIUS.card },
  scrollContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
