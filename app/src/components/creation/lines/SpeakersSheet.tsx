import { renameSpeakers } from '@cuebird/domain/subtitles/lineEditing';
import { MAX_SPEAKER_LENGTH, type SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { uniq, zip } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { FormTextField } from '../form/FormTextField';

interface Props {
  lines: SubtitleLine[];
  onClose(renamedLines: SubtitleLine[]): void;
}

export function SpeakersSheet({ lines, onClose }: Props): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const oldNames = uniq(lines.map((line) => line.speaker));
  const { control, getValues } = useForm({ defaultValues: { names: oldNames } });

  function saveNames(): void {
    onClose(renameSpeakers(lines, new Map(zip(oldNames, getValues('names')))));
  }

  return (
    <Sheet isVisible title={t('speakers.title')} onClose={saveNames}>
      <Text color="muted">{t('speakers.hint')}</Text>
      {oldNames.map((oldName, index) => (
        <FormTextField
          key={oldName}
          control={control}
          name={`names.${index}`}
          label={[
            oldName || t('speakers.unnamed'),
            t('lineCount', { count: lines.filter((line) => line.speaker === oldName).length }),
          ].join(' · ')}
          icon="person-outline"
          placeholder={t('speakers.placeholder')}
          autoCapitalize="words"
          maxLength={MAX_SPEAKER_LENGTH}
        />
      ))}
      <Button label={t('common:done')} onPress={saveNames} />
    </Sheet>
  );
}
