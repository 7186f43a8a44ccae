import { memoize } from 'es-toolkit';
import {
  getStudyLanguage,
  type LearningLanguage,
  type LocalizedText,
  type StudyLanguage,
} from '../languages';
import englishSounds from './data/english.json' with { type: 'json' };
import japaneseSounds from './data/japanese.json' with { type: 'json' };
import mandarinSounds from './data/mandarin.json' with { type: 'json' };
import { parseExample, type Example } from './example';
import { CONSONANTS } from './inventories';

interface SoundConfusion {
  /** The sound that learners say instead. */
  soundId: string;
  tip: LocalizedText;
  /** Minimal pairs: a word with the guide's sound, then one with the confused sound. */
  pairs: Example[][];
}

export interface SoundGuide {
  soundId: string;
  kind: 'vowel' | 'consonant' | 'tone';
  /** Short and ready to display: "/θ/", "つ", "zh", "ǎ". */
  notation: string;
  /** The sound within a sentence: "tone 3" for a tone, and otherwise its notation. */
  name: LocalizedText;
  /** One sentence on how to make the sound. */
  cue: LocalizedText;
  /** One further sentence. */
  detail: LocalizedText;
  /** The cue followed by the detail. */
  articulation: LocalizedText;
  examples: Example[];
  /** The most usual confusion first. */
  confusions: SoundConfusion[];
}

interface SoundDescription {
  notation: string;
  cue: LocalizedText;
  detail: LocalizedText;
}

interface SoundEntry extends SoundDescription {
  soundId: string;
  name?: LocalizedText;
  british?: SoundDescription;
  examples: string[];
  confusions: { soundId: string; tip: LocalizedText; pairs: string[][] }[];
}

const SOUND_ENTRIES: Record<StudyLanguage, SoundEntry[]> = {
  en: englishSounds,
  ja: japaneseSounds,
  zh: mandarinSounds,
};
const BRITISH_ONLY_SOUND_ID = 'OH';

function getSoundKind(language: StudyLanguage, soundId: string): SoundGuide['kind'] {
  if (soundId.startsWith('tone')) return 'tone';
  return CONSONANTS[language].includes(soundId) ? 'consonant' : 'vowel';
}

const buildSoundGuides = memoize((lang: LearningLanguage): SoundGuide[] => {
  const language = getStudyLanguage(lang);
  return SOUND_ENTRIES[language].map((entry) => {
    const { notation, cue, detail } = (lang === 'en-GB' && entry.british) || entry;
    return {
      soundId: entry.soundId,
      kind: getSoundKind(language, entry.soundId),
      notation,
      name: entry.name ?? { en: notation, zh: notation },
      cue,
      detail,
      articulation: { en: `${cue.en} ${detail.en}`, zh: cue.zh + detail.zh },
      examples: entry.examples.map(parseExample),
      confusions: entry.confusions.map((confusion) => ({
        ...confusion,
        pairs: confusion.pairs.map((pair) => pair.map(parseExample)),
      })),
    };
  });
});

/** Returns every sound of lang in teaching order. */
export function listSoundGuides(lang: LearningLanguage): SoundGuide[] {
  return buildSoundGuides(lang).filter(
    ({ soundId }) => lang === 'en-GB' || soundId !== BRITISH_ONLY_SOUND_ID,
  );
}

/** soundId is a phoneme of lang's inventory, AX or OH in English, or tone1 to tone5 in Mandarin. */
export function getSoundGuide(lang: LearningLanguage, soundId: string): SoundGuide {
  const guide = buildSoundGuides(lang).find((candidate) => candidate.soundId === soundId);
  if (!guide) throw new RangeError(`soundId must be a sound of ${lang}, got ${soundId}`);
  return guide;
}

/** Returns the tip for saying heardAs in place of soundId, or else the sound's general cue. */
export function getSoundTip(
  lang: LearningLanguage,
  soundId: string,
  heardAs: string | null,
): LocalizedText {
  const { confusions, cue } = getSoundGuide(lang, soundId);
  return confusions.find((confusion) => confusion.soundId === heardAs)?.tip ?? cue;
}
