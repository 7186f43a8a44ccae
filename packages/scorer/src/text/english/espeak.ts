import { once } from 'es-toolkit';
import { parsePairs } from '../parsePairs';
import type { EnglishAccent } from './arpabet';

const VOICE_NAMES: Record<EnglishAccent, string> = { 'en-US': 'en-us', 'en-GB': 'en-gb-x-rp' };

/** `#` stands for the stress digit, and `+` joins two symbols. */
const ARPABET_BY_IPA = parsePairs(`
  aɪ:AY# aʊ:AW# eɪ:EY# oʊ:OW# əʊ:OW# ɔɪ:OY# iə:IH#+AH0 eə:EH#+AH0 ʊə:UH#+AH0
  a:AE# æ:AE# ɑ:AA# ɒ:OH# ɔ:AO# o:AO# e:EH# ɛ:EH# ɜ:ER# ɚ:ER0 ə:AH0 ɐ:AH0 ʌ:AH#
  i:IY# ɪ:IH# ᵻ:IH0 u:UW# ʊ:UH#
  tʃ:CH dʒ:JH θ:TH ð:DH ʃ:SH ʒ:ZH ŋ:NG n̩:AH0+N b:B d:D f:F ɡ:G g:G h:HH j:Y k:K x:K l:L ɬ:L
  m:M n:N p:P ɹ:R r:R s:S t:T ɾ:T ʔ:T v:V w:W z:Z
`);
const IPA_SYMBOLS = Object.keys(ARPABET_BY_IPA).sort((a, b) => b.length - a.length);
const IPA_PATTERN = new RegExp(`([ˈˌ]?)(${IPA_SYMBOLS.join('|')})`, 'g');
const STRESS_DIGITS: Record<string, string> = { '': '0', ˈ: '1', ˌ: '2' };

const loadTranscriber = once(async () => {
  const { default: loadModule } = await import('@echogarden/espeak-ng-emscripten');
  const espeak = await loadModule();
  const worker = new espeak.eSpeakNGWorker();
  let currentAccent: EnglishAccent | undefined;

  return function convertToIpa(word: string, accent: EnglishAccent): string {
    if (accent !== currentAccent) worker.set_voice(VOICE_NAMES[accent]);
    currentAccent = accent;
    // The result is a pointer to a C string in the module's memory.
    const { ptr } = worker.convert_to_phonemes(word, true);
    return new TextDecoder().decode(espeak.HEAPU8.subarray(ptr, espeak.HEAPU8.indexOf(0, ptr)));
  };
});

export function convertIpaToArpabet(ipa: string): string {
  return [...ipa.matchAll(IPA_PATTERN)]
    .map(([, stressMark, symbol]) => ARPABET_BY_IPA[symbol].replace('#', STRESS_DIGITS[stressMark]))
    .join(' ')
    .replaceAll('+', ' ')
    .replace(/\bR R\b/g, 'R');
}

/** Returns space-separated ARPAbet for any word in Latin letters, by espeak-ng's spelling rules. */
export async function transcribeWithEspeak(word: string, accent: EnglishAccent): Promise<string> {
  const convertToIpa = await loadTranscriber();
  return convertIpaToArpabet(convertToIpa(word, accent));
}
