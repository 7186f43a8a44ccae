import type { Feature } from '../feature';
import { addAccountCommands } from './adminCommands';
import { deleteExpiredCredentialsJob } from './jobs';
import { accountRoutes } from './routes';

export const accountsFeature: Feature = {
  routes: accountRoutes,
  jobs: [deleteExpiredCredentialsJob],
  addAdminCommands: addAccountCommands,
};
