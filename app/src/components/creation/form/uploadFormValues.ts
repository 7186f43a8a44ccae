import type { Profile } from '@cuebird/domain/accounts/profile';
import type { DroppedCue, SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { MAX_UPLOAD_BYTES, type UploadType } from '@cuebird/domain/uploads/limits';
import { createPageLines } from '@cuebird/domain/uploads/pageLines';
import { findTimingProblem } from '@cuebird/domain/uploads/timing';
import { uploadFieldsSchema, type Upload, type UploadFields } from '@cuebird/domain/uploads/upload';
import { compact, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { PickedFile } from '@/services/uploads/pickFiles';

export type FormStep = 'details' | 'lines';

interface BookPage {
  /** Null for a page that is already on the server. */
  image: PickedFile | null;
  text: string;
  translation: string;
}

export interface UploadFormValues extends Omit<UploadFields, 'lines'> {
  type: UploadType;
  /** False when the files are already on the server. */
  needsFiles: boolean;
  media: PickedFile | null;
  subtitles: PickedFile | null;
  /** Why subtitles gave no lines, in the creator's words. */
  subtitlesError: string | null;
  cover: PickedFile | null;
  background: PickedFile | null;
  /** Null until the device or the server has measured the media. */
  durationMs: number | null;
  lines: SubtitleLine[];
  /** True when reading subtitles again would not give these lines. */
  hasEditedLines: boolean;
  droppedCues: DroppedCue[];
  pages: BookPage[];
  hasRights: boolean;
}

export const DETAIL_FIELDS = ['media', 'title', 'hasRights'] as const;

export function createNewValues(
  type: UploadType,
  profile: Pick<Profile, 'learnLang' | 'cefrLevel'>,
): UploadFormValues {
  return {
    type,
    title: '',
    lang: profile.learnLang,
    level: profile.cefrLevel ?? 'B1',
    needsFiles: true,
    media: null,
    subtitles: null,
    subtitlesError: null,
    cover: null,
    background: null,
    durationMs: null,
    lines: [],
    hasEditedLines: false,
    droppedCues: [],
    pages: [],
    hasRights: false,
  };
}

/** Returns the values of an upload. With needsFiles, they start a new upload that replaces it. */
export function createEditValues(upload: Upload, needsFiles: boolean): UploadFormValues {
  const pages = upload.lines.map(({ text, translation }) => ({ image: null, text, translation }));
  return {
    ...createNewValues(upload.type, { learnLang: upload.lang, cefrLevel: upload.level }),
    ...(upload.type === 'picturebook' ? { pages } : { lines: upload.lines, hasEditedLines: true }),
    title: upload.title,
    needsFiles,
    durationMs: needsFiles ? null : upload.durationMs,
    hasRights: !needsFiles,
  };
}

/** Returns the media file, or the page images of a picture book. */
export function listContentFiles({ type, media, pages }: UploadFormValues): PickedFile[] {
  return compact(type === 'picturebook' ? pages.map((page) => page.image) : [media]);
}

export function measureContentBytes(values: UploadFormValues): number {
  return sumBy(listContentFiles(values), (file) => file.sizeBytes);
}

export function createUploadFields(values: UploadFormValues): UploadFields {
  const { title, lang, level } = values;
  const lines = values.type === 'picturebook' ? createPageLines(values.pages, lang) : values.lines;
  return { title, lang, level, lines };
}

interface FormIssue {
  path: PropertyKey[];
  message: string;
}

function listMediaIssues(values: UploadFormValues): FormIssue[] {
  const { media, needsFiles } = values;
  const timingProblem = findTimingProblem(values.lines, values.durationMs);
  return compact([
    needsFiles && !media && { path: ['media'], message: 'fileRequired' },
    media?.sizeBytes === 0 && { path: ['media'], message: 'fileEmpty' },
    measureContentBytes(values) > MAX_UPLOAD_BYTES[values.type] && {
      path: ['media'],
      message: 'fileTooLarge',
    },
    timingProblem && { path: ['lines'], message: timingProblem },
  ]);
}

function listPageIssues(values: UploadFormValues): FormIssue[] {
  const { pages, needsFiles } = values;
  return compact([
    pages.length === 0 && { path: ['lines'], message: 'pagesRequired' },
    measureContentBytes(values) > MAX_UPLOAD_BYTES.picturebook && {
      path: ['lines'],
      message: 'pagesTooLarge',
    },
    needsFiles &&
      pages.some((page) => !page.image) && { path: ['lines'], message: 'picturesRequired' },
  ]);
}

/** Applies the API's rules for the fields, and the limits that the device can check itself. */
export const uploadFormSchema = z.custom<UploadFormValues>().superRefine((values, refinement) => {
  const isBook = values.type === 'picturebook';
  const fieldIssues = (
    uploadFieldsSchema.safeParse(createUploadFields(values)).error?.issues ?? []
  ).map(({ path, message }) => ({
    // The text of a book's line is typed on its page.
    path: isBook && path.length > 1 ? ['pages', ...path.slice(1)] : path,
    message,
  }));
  const issues = [
    ...(isBook ? listPageIssues(values) : listMediaIssues(values)),
    ...fieldIssues,
    ...(values.hasRights ? [] : [{ path: ['hasRights'], message: 'rightsRequired' }]),
  ];
  issues.forEach((issue) => refinement.addIssue({ code: 'custom', ...issue }));
});
