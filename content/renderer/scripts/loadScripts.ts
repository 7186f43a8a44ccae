import { existsSync } from 'node:fs';
import path from 'node:path';

import type { AvatarId } from '@cuebird/domain/accounts/profile';
import type { ClipKind } from '@cuebird/domain/clips/clip';
import { LEARNING_LANGUAGES, type LearningLanguage } from '@cuebird/domain/languages';
import { z } from 'zod';

import { readYamlFile } from '../tools/readYamlFile';
import { findScriptErrors } from './findScriptErrors';
import type { ClipScript, EpisodeScript, ItemScript } from './itemScript';
import {
  castNamesSchema,
  clipScriptSchema,
  episodeScriptSchema,
  seriesScriptSchema,
  songEpisodeScriptSchema,
  songScriptSchema,
  type Scene,
} from './scriptSchemas';

const SCRIPTS_DIRECTORY = path.resolve(import.meta.dirname, '../../scripts');

/** A script as its file defines it, without the fields that come from its location. */
type Entry<Script> = Omit<Script, 'id' | 'lang' | 'sortOrder'> & { slug: string };

/** A language may lack a kind of item, so a missing file is an empty list. */
function readList<Item>(directory: string, fileName: string, schema: z.ZodType<Item>): Item[] {
  const filePath = path.join(directory, fileName);
  return existsSync(filePath) ? readYamlFile(filePath, z.array(schema)) : [];
}

function createId(lang: LearningLanguage, slug: string): string {
  return `${lang.toLowerCase()}-${slug}`;
}

function createClipEntry(
  { lines, ...scene }: Scene & { slug: string },
  kind: ClipKind,
  series: ClipScript['series'] = null,
): Entry<ClipScript> {
  return { ...scene, type: 'clip', kind, series, spokenLines: lines, song: null };
}

function readClips(directory: string, lang: LearningLanguage): Entry<ClipScript>[] {
  const readScenes = (fileName: string, kind: ClipKind): Entry<ClipScript>[] =>
    readList(directory, fileName, clipScriptSchema).map((scene) => createClipEntry(scene, kind));

  const seriesEpisodes = readList(directory, 'series.yaml', seriesScriptSchema).flatMap(
    ({ slug, episodes, ...series }) =>
      episodes.map((scene, index) =>
        createClipEntry({ ...scene, slug: `${slug}-${index + 1}` }, 'series', {
          ...series,
          id: createId(lang, slug),
          episodeNumber: index + 1,
        }),
      ),
  );
  const songs = readList(directory, 'songs.yaml', songScriptSchema).map(
    (script): Entry<ClipScript> => ({
      ...script,
      type: 'clip',
      kind: 'song',
      series: null,
      cast: [script.song.singer],
      ambience: null,
      spokenLines: [],
    }),
  );
  return [
    ...readScenes('scenes.yaml', 'dub'),
    ...seriesEpisodes,
    ...readScenes('vocab.yaml', 'vocab'),
    ...songs,
    ...readScenes('feed.yaml', 'feed'),
  ];
}

function readEpisodes(directory: string, clips: Entry<ClipScript>[]): Entry<EpisodeScript>[] {
  const spokenEpisodes = readList(directory, 'episodes.yaml', episodeScriptSchema).map(
    (episode) => ({ ...episode, song: null }),
  );
  const songEpisodes = readList(directory, 'songEpisodes.yaml', songEpisodeScriptSchema).map(
    ({ songSlug, ...episode }) => {
      const song = clips.find((clip) => clip.slug === songSlug)?.song;
      if (!song) throw new Error(`songSlug "${songSlug}" is not in ${directory}/songs.yaml`);
      return { ...episode, song, theme: 'songs' as const, ambience: null };
    },
  );
  return [...spokenEpisodes, ...songEpisodes].map(({ lines, ...episode }) => ({
    ...episode,
    type: 'episode',
    spokenLines: lines,
  }));
}

/** Reads and validates the scripts of every language, in display order. */
export function loadScripts(scriptsDirectory = SCRIPTS_DIRECTORY): ItemScript[] {
  const scripts = LEARNING_LANGUAGES.flatMap((lang) => {
    const directory = path.join(scriptsDirectory, lang);
    const clips = readClips(directory, lang);
    return [...clips, ...readEpisodes(directory, clips)].map(({ slug, ...entry }, sortOrder) => ({
      ...entry,
      id: createId(lang, slug),
      lang,
      sortOrder,
    }));
  });
  const errors = findScriptErrors(scripts);
  if (errors.length > 0) throw new Error(`The scripts are invalid:\n${errors.join('\n')}`);
  return scripts;
}

export function loadCastNames(lang: LearningLanguage): Record<AvatarId, string> {
  return readYamlFile(path.join(SCRIPTS_DIRECTORY, lang, 'cast.yaml'), castNamesSchema);
}
