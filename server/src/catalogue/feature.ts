import { existsSync } from 'node:fs';

import type { Feature } from '../feature';
import { OperatorError } from '../operatorError';
import { importContent } from './importContent';

export const catalogueFeature: Feature = {
  addAdminCommands(program, getContext) {
    program
      .command('import-catalogue')
      .description('Add or update the clips, episodes and word books of a rendered catalogue')
      .argument('[directory]', 'defaults to the starter catalogue')
      .action(async (directory?: string) => {
        if (directory && !existsSync(directory))
          throw new OperatorError(`Directory ${directory} does not exist.`);
        const { clips, episodes } = await importContent(getContext(), directory);
        console.log(
          `The catalogue's ${clips.length} clips and ${episodes.length} episodes are loaded.`,
        );
      });
  },
};
