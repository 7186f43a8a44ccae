import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const USAGE_EXIT_CODE = 2;

/** Returns the command's one argument as an absolute path, or exits with a usage message. */
export function getPathArgument(scriptName: string, argumentName: string): string {
  const args = process.argv.slice(2);
  if (args.length !== 1) {
    console.error(`Usage: npm run -s ${scriptName} -- <${argumentName}>`);
    process.exit(USAGE_EXIT_CODE);
  }
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', args[0]);
  if (!existsSync(path)) {
    console.error(`${path} does not exist`);
    process.exit(USAGE_EXIT_CODE);
  }
  return path;
}
