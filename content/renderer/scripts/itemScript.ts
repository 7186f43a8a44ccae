import type { RenderedClip, RenderedEpisode } from '../../catalogue/renderedCatalogue';
import type { Ambience, Scene, Song, SpokenLine } from './scriptSchemas';

/** What is heard: the spoken lines, then the song. */
export interface AudioScript {
  ambience: Ambience | null;
  spokenLines: SpokenLine[];
  song: Song | null;
}

type Listing = Pick<
  RenderedClip,
  'id' | 'lang' | 'sortOrder' | 'title' | 'titleTranslations' | 'level' | 'membersOnly'
>;

export type ClipScript = { type: 'clip' } & Listing &
  AudioScript &
  Pick<RenderedClip, 'kind' | 'tags' | 'series'> &
  Pick<Scene, 'background' | 'cast'>;

export type EpisodeScript = { type: 'episode' } & Listing &
  AudioScript &
  Pick<RenderedEpisode, 'theme'>;

/** The form that all kinds of script file share once they are loaded. */
export type ItemScript = ClipScript | EpisodeScript;

export type ScriptLine = Omit<SpokenLine, 'pauseMs'> & { mode: 'speech' | 'song' };

export function listLines({ spokenLines, song }: AudioScript): ScriptLine[] {
  const lines: ScriptLine[] = spokenLines.map((line) => ({ ...line, mode: 'speech' }));
  if (song === null) return lines;
  const delivery = { speaker: song.singer, expression: song.expression, mode: 'song' } as const;
  return [...lines, ...song.lines.map((line) => ({ ...line, ...delivery }))];
}
