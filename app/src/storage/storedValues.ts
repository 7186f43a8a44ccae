import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Converts a stored value to the next format version. */
export type Migration = (value: unknown) => unknown;

export interface StoredFormat<Value> {
  schema: z.ZodType<Value>;
  /** The entry at index n converts format version n + 1. Entries are only ever appended. */
  migrations?: Migration[];
}

const envelopeSchema = z.object({ version: z.int().min(1), value: z.unknown() });

function getCurrentVersion(format: StoredFormat<unknown>): number {
  return (format.migrations?.length ?? 0) + 1;
}

export function reportStorageError(error: unknown): void {
  console.warn('Local storage failed', error);
}

/** Returns the text of every key that starts with keyPrefix. An unreadable key is left out. */
export async function readStoredTexts(keyPrefix: string): Promise<Map<string, string>> {
  const storedTexts = new Map<string, string>();
  const keys = (await AsyncStorage.getAllKeys().catch(reportStorageError)) ?? [];
  await Promise.all(
    keys
      .filter((key) => key.startsWith(keyPrefix))
      .map(async (key) => {
        const text = await AsyncStorage.getItem(key).catch(reportStorageError);
        if (text) storedTexts.set(key, text);
      }),
  );
  return storedTexts;
}

/** Migrates and validates a stored text. Returns undefined if it is corrupt or from a later release. */
export function parseStoredValue<Value>(
  format: StoredFormat<Value>,
  text: string,
): Value | undefined {
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > getCurrentVersion(format)) return undefined;
    const pendingMigrations = format.migrations?.slice(version - 1) ?? [];
    return format.schema.parse(
      pendingMigrations.reduce((current, migrate) => migrate(current), value),
    );
  } catch {
    return undefined;
  }
}

export function writeStoredValue<Value>(
  key: string,
  format: StoredFormat<Value>,
  value: Value,
): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: getCurrentVersion(format), value }));
}

export async function deleteStoredValues(keyPrefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
