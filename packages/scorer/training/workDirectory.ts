import { fileURLToPath } from 'node:url';

/** Holds decoded audio, training tables and checkpoints. It is ignored by Git and safe to delete. */
export const WORK_DIRECTORY = fileURLToPath(new URL('../.cache/', import.meta.url));
