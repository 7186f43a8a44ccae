import type { ExpectedPhoneme } from '../preparedText';
import { alignLetters } from './alignLetters';

export type EnglishAccent = 'en-US' | 'en-GB';

type Sound = Pick<ExpectedPhoneme, 'phoneme' | 'soundId' | 'stress'>;

/** Parses an ARPAbet symbol with an optional stress digit. OH, British /ɒ/, is our extension. */
export function parseSymbol(symbol: string): Sound {
  const phoneme = symbol.replace(/\d$/, '');
  if (phoneme === symbol) return { phoneme };
  const stress = Number(symbol.slice(-1));
  if (phoneme === 'OH') return { phoneme: 'AO', soundId: 'OH', stress };
  return symbol === 'AH0' ? { phoneme, soundId: 'AX', stress } : { phoneme, stress };
}

/** Gives each ARPAbet symbol the letters of word that spell it. */
export function spellPhonemes(word: string, symbols: string[]): ExpectedPhoneme[] {
  const sounds = symbols.map(parseSymbol);
  const ranges = alignLetters(
    word,
    sounds.map(({ phoneme }) => phoneme),
  );
  return sounds.map((sound, index) => ({ ...sound, ...ranges[index] }));
}
