// Changes to scripts, artwork and the renderer's YAML tables are detected by hash. Changes to the
// renderer's code are not: increment a version when its output should be rendered again.
export const AUDIO_VERSION = 2;
export const VIDEO_VERSION = 1;
