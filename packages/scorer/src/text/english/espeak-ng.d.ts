declare module '@echogarden/espeak-ng-emscripten' {
  interface EspeakWorker {
    set_voice(voiceName: string): void;
    set_rate(wordsPerMinute: number): void;
    synthesize_ipa(text: string): { code: number; ipa: string };
  }

  export default function loadModule(): Promise<{ eSpeakNGWorker: new () => EspeakWorker }>;
}
