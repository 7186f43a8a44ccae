import { readFileSync } from 'node:fs';

import { parseDocument } from 'yaml';
import { z } from 'zod';

/** Parses and validates a YAML file. Errors name the file and the invalid line or field. */
export function readYamlFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): z.output<Schema> {
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  if (document.errors.length > 0) {
    throw new Error(`${filePath} is not valid YAML: ${document.errors[0].message}`);
  }
  const result = schema.safeParse(document.toJS());
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
