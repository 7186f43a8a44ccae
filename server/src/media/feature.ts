import type { Feature } from '../feature';
import { deleteMediaJob } from './jobs';
import { registerMediaRoute } from './routes';

export const mediaFeature: Feature = {
  registerStreamingRoutes: registerMediaRoute,
  jobs: [deleteMediaJob],
};
