import {
  CEFR_LEVELS,
  getStudyLanguage,
  LEARNING_LANGUAGES,
  type LearningLanguage,
} from '@cuebird/domain/languages';
import { MAX_TITLE_LENGTH, UPLOAD_TYPES, type UploadType } from '@cuebird/domain/uploads/limits';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { ListCard } from '@/components/ui/ListCard';
import { useLayout } from '@/hooks/useLayout';

import { ChoiceField } from './ChoiceField';
import { FormTextField } from './FormTextField';
import { MediaField } from './MediaField';
import { OptionalFiles } from './OptionalFiles';
import { RightsField } from './RightsField';
import { SubtitlesField } from './SubtitlesField';
import type { UploadFormValues } from './uploadFormValues';
import { useSubtitleImport } from './useSubtitleImport';

export function DetailsStep({ currentCoverUri }: { currentCoverUri: string | null }): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const { isSplit } = useLayout();
  const { control, getValues, setValue, clearErrors } = useFormContext<UploadFormValues>();
  const [type, lang, level, needsFiles] = useWatch({
    control,
    name: ['type', 'lang', 'level', 'needsFiles'],
  });
  const subtitleImport = useSubtitleImport();

  function changeType(newType: UploadType): void {
    setValue('type', newType);
    clearErrors();
  }

  function changeLanguage(newLang: LearningLanguage): void {
    setValue('lang', newLang, { shouldDirty: true });
    const { subtitles, hasEditedLines } = getValues();
    // The language decides which row of a bilingual cue is spoken.
    if (subtitles && !hasEditedLines && getStudyLanguage(newLang) !== getStudyLanguage(lang)) {
      subtitleImport.importSubtitles(subtitles);
    }
  }

  const hasMedia = type !== 'picturebook';
  return (
    <>
      {needsFiles && (
        <ChipGroup
          options={UPLOAD_TYPES.map((value) => ({ value, label: t(`types.${value}.name`) }))}
          value={type}
          onChange={changeType}
        />
      )}
      <ColumnPair isSideBySide={isSplit && hasMedia}>
        <Column gap="md">
          {hasMedia && (
            <ListCard>
              {needsFiles && <MediaField />}
              <SubtitlesField {...subtitleImport} />
            </ListCard>
          )}
          <OptionalFiles currentCoverUri={currentCoverUri} />
        </Column>
        <Column gap="md">
          <Card>
            <FormTextField
              control={control}
              name="title"
              label={t('form.title')}
              maxLength={MAX_TITLE_LENGTH}
              enterKeyHint="done"
            />
            <ChoiceField
              label={t('form.language')}
              options={LEARNING_LANGUAGES.map((value) => ({
                value,
                label: t(`common:languages.${value}`),
              }))}
              value={lang}
              onChange={changeLanguage}
            />
            <ChoiceField
              label={t('form.level')}
              options={CEFR_LEVELS.map((value) => ({ value, label: value }))}
              value={level}
              onChange={(newLevel) => setValue('level', newLevel, { shouldDirty: true })}
            />
          </Card>
          {needsFiles && <RightsField />}
        </Column>
      </ColumnPair>
    </>
  );
}
