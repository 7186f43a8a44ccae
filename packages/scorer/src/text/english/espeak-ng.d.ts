declare module '@echogarden/espeak-ng-emscripten' {
  interface EspeakWorker {
    set_voice(voiceName: string): void;
    convert_to_phonemes(text: string, useIpa: boolean): { ptr: number };
  }

  export default function loadModule(): Promise<{
    eSpeakNGWorker: new () => EspeakWorker;
    HEAPU8: Uint8Array;
  }>;
}
