declare module 'pico2wave.js' {
  interface EmscriptenOptions {
    arguments: string[];
    ENVIRONMENT: 'WORKER';
    noExitRuntime: boolean;
  }

  /** Runs pico2wave synchronously on an in-memory file system. */
  export default function runPico2wave(options: EmscriptenOptions): {
    FS: { readFile(filePath: string): Uint8Array };
  };
}
