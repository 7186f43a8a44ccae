import { listSplitOffsets, mergeLines } from '@cuebird/domain/subtitles/lineEditing';
import { MAX_SPEAKER_LENGTH, type SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

import { FormTextField } from '../form/FormTextField';
import { createLineFormValues, lineFormSchema } from './lineForm';
import { LineSplitter } from './LineSplitter';

interface Props {
  title: string;
  line: SubtitleLine;
  nextLine: SubtitleLine | undefined;
  speakers: string[];
  /** Receives the line, or its two parts after a split. */
  onSave(lines: SubtitleLine[]): void;
  onMerge(mergedLine: SubtitleLine): void;
  onRemove(): void;
  onClose(): void;
}

export function LineSheet({
  title,
  line,
  nextLine,
  speakers,
  onSave,
  onMerge,
  onRemove,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const [lineToSplit, setLineToSplit] = useState<SubtitleLine | null>(null);
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: createLineFormValues(line),
  });
  const { isDirty } = formState;
  const currentSpeaker = useWatch({ control, name: 'speaker' });

  const saveLine = handleSubmit((editedLine) => onSave([editedLine]));
  const startSplit = handleSubmit((editedLine) => {
    if (listSplitOffsets(editedLine.text).length > 0) setLineToSplit(editedLine);
    else setError('text', { message: 'cannotSplit' });
  });
  const mergeWithNext = handleSubmit((editedLine) => {
    const mergedLine = nextLine && mergeLines(editedLine, nextLine);
    if (mergedLine) onMerge(mergedLine);
    else setError('text', { message: 'cannotMerge' });
  });

  if (lineToSplit) {
    return (
      <Sheet isVisible title={t('lineSheet.splitTitle')} onClose={() => setLineToSplit(null)}>
        <LineSplitter line={lineToSplit} onSplit={onSave} />
      </Sheet>
    );
  }
  const actionProps = { variant: 'soft', size: 'small', style: styles.action } as const;
  // Dismissing the sheet saves, so that nothing typed is lost.
  return (
    <Sheet isVisible title={title} onClose={isDirty ? () => void saveLine() : onClose}>
      <FormTextField control={control} name="text" label={t('lineSheet.text')} multiline />
      <FormTextField control={control} name="translation" label={t('lineSheet.translation')} />
      <Column>
        <FormTextField
          control={control}
          name="speaker"
          label={t('lineSheet.speaker')}
          maxLength={MAX_SPEAKER_LENGTH}
          autoCapitalize="words"
        />
        {speakers.length > 0 && (
          <ChipGroup
            isOnCard
            options={speakers.map((name) => ({ value: name, label: name }))}
            value={currentSpeaker}
            onChange={(name) => setValue('speaker', name, { shouldDirty: true })}
          />
        )}
      </Column>
      <Grid columnCount={2}>
        {(['startMs', 'endMs'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`lineSheet.${name}`)}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        ))}
      </Grid>
      <Row gap="sm" wrap>
        <Button
          {...actionProps}
          icon="cut-outline"
          label={t('lineSheet.split')}
          onPress={startSplit}
        />
        {nextLine && (
          <Button
            {...actionProps}
            icon="arrow-down"
            label={t('lineSheet.merge')}
            onPress={mergeWithNext}
          />
        )}
        <IconButton
          variant="soft"
          icon="trash-outline"
          color="weak"
          label={t('lineSheet.remove')}
          onPress={onRemove}
        />
      </Row>
      <Row gap="sm">
        <Button fill variant="quiet" label={t('common:cancel')} onPress={onClose} />
        <Button fill label={t('lineSheet.save')} onPress={saveLine} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
