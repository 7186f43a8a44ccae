import { listSpeakers, sortLines } from '@cuebird/domain/subtitles/lineEditing';
import type { SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { isVideoType } from '@cuebird/domain/uploads/limits';
import { planScenes } from '@cuebird/domain/uploads/scenes';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/services/toasts';

import type { UploadFormValues } from '../form/uploadFormValues';
import { DroppedCuesSheet } from './DroppedCuesSheet';
import { LineNotices } from './LineNotices';
import { LineSheet } from './LineSheet';
import { ShiftSheet } from './ShiftSheet';
import { SpeakersSheet } from './SpeakersSheet';
import { TranscriptView } from './TranscriptView';
import { useSegmentPlayback, type MediaSegment } from './useSegmentPlayback';

const NEW_LINE_DURATION_MS = 3000;

/** A line sheet's index is lines.length for a new line. */
type OpenSheet =
  | { kind: 'shift' | 'speakers' | 'droppedCues' }
  | { kind: 'line'; index: number; line: SubtitleLine };

export function LinesEditor({ segments }: { segments: MediaSegment[] }): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const { control, getValues, setValue } = useFormContext<UploadFormValues>();
  const [type, lines, durationMs] = useWatch({ control, name: ['type', 'lines', 'durationMs'] });
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const segmentPlayback = useSegmentPlayback(segments);
  const playedDurationMs = segmentPlayback.durationMs;
  const scenes = isVideoType(type) ? planScenes(lines, durationMs ?? lines.at(-1)?.endMs ?? 0) : [];

  // The player measures a picked file, so that limits are checked before the transfer.
  useEffect(() => {
    if (durationMs === null && playedDurationMs !== null) setValue('durationMs', playedDurationMs);
  }, [durationMs, playedDurationMs, setValue]);

  function setLines(newLines: SubtitleLine[]): void {
    setValue('hasEditedLines', true);
    setValue('lines', sortLines(newLines), { shouldDirty: true, shouldValidate: true });
  }

  function replaceLines(index: number, replacedCount: number, newLines: SubtitleLine[]): void {
    setLines([...lines.slice(0, index), ...newLines, ...lines.slice(index + replacedCount)]);
    setSheet(null);
  }

  function removeLine(index: number): void {
    const removedLine = lines.at(index);
    replaceLines(index, 1, []);
    if (!removedLine) return;
    const restoreLine = (): void => setLines([...getValues('lines'), removedLine]);
    showToast({
      message: t('lines.removed'),
      action: { label: t('common:undo'), onPress: restoreLine },
    });
  }

  function addLine(): void {
    const timeMs = segmentPlayback.offsetMs + segmentPlayback.playback.store.getState().positionMs;
    const startMs = Math.round(timeMs / 100) * 100 || (lines.at(-1)?.endMs ?? 0);
    const times = { startMs, endMs: startMs + NEW_LINE_DURATION_MS };
    setSheet({
      kind: 'line',
      index: lines.length,
      line: { ...times, text: '', speaker: '', translation: '' },
    });
  }

  const toolProps = { variant: 'soft', size: 'small', style: styles.tool } as const;
  const header = (
    <Column gap="sm">
      {lines.length > 0 && (
        <Row gap="sm" wrap>
          <Button
            {...toolProps}
            icon="timer-outline"
            label={t('shift.action')}
            onPress={() => setSheet({ kind: 'shift' })}
          />
          <Button
            {...toolProps}
            icon="people-outline"
            label={t('speakers.action')}
            onPress={() => setSheet({ kind: 'speakers' })}
          />
          <IconButton variant="soft" icon="add" label={t('lines.add')} onPress={addLine} />
        </Row>
      )}
      <LineNotices
        sceneCount={scenes.length}
        onViewDroppedCues={() => setSheet({ kind: 'droppedCues' })}
      />
      {lines.length === 0 && (
        <EmptyState
          pose="reading"
          title={t('lines.emptyTitle')}
          message={t('lines.emptyMessage')}
          action={{ label: t('lines.add'), icon: 'add', variant: 'soft', onPress: addLine }}
        />
      )}
    </Column>
  );

  return (
    <>
      <TranscriptView
        lines={lines}
        segmentPlayback={segmentPlayback}
        isAudio={type === 'audio'}
        playbackFailureMessage={t('lines.noPreview')}
        scenes={scenes}
        durationMs={durationMs}
        header={header}
        onEditLine={(index) => setSheet({ kind: 'line', index, line: lines[index] })}
      />
      {sheet?.kind === 'droppedCues' && (
        <DroppedCuesSheet droppedCues={getValues('droppedCues')} onClose={() => setSheet(null)} />
      )}
      {sheet?.kind === 'shift' && (
        <ShiftSheet
          lines={lines}
          onChange={setLines}
          onPlayFirstLine={segmentPlayback.getLinePlayer(lines[0])}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'speakers' && (
        <SpeakersSheet
          lines={lines}
          onClose={(renamedLines) => replaceLines(0, lines.length, renamedLines)}
        />
      )}
      {sheet?.kind === 'line' && (
        <LineSheet
          title={
            sheet.index < lines.length
              ? t('lineSheet.title', { number: sheet.index + 1 })
              : t('lines.add')
          }
          line={sheet.line}
          nextLine={lines.at(sheet.index + 1)}
          speakers={listSpeakers(lines)}
          onSave={(newLines) => replaceLines(sheet.index, 1, newLines)}
          onMerge={(mergedLine) => replaceLines(sheet.index, 2, [mergedLine])}
          onRemove={() => removeLine(sheet.index)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
});
