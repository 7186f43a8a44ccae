import { readFileSync } from 'node:fs';

import { parseDocument } from 'yaml';
import { z } from 'zod';

/** Parses and validates a YAML file. Errors name the file and the invalid line or field. */
export function readYamlFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): z.output<Schema> {
  // TextDecoder removes a byte order mark, which the YAML parser rejects before a list.
  const document = parseDocument(new TextDecoder().decode(readFileSync(filePath)));
  if (document.errors.length > 0) {
    throw new Error(`${filePath} is not valid YAML: ${document.errors[0].message}`);
  }
  const result = schema.safeParse(document.toJS());
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
