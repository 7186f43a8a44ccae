import type { Command } from 'commander';
import type { FastifyInstance } from 'fastify';
import type { RenderedCatalogue } from '@cuebird/content/catalogue/renderedCatalogue';

import type { ServerContext } from './context';
import type { Database } from './database/connection';
import type { Route } from './http/route';
import type { Job } from './jobs/job';
import type { WorkRow } from './works/tables';

/** What one feature adds to the API, the worker and the admin command. */
export interface Feature {
  routes?: Route[];
  /** Adds routes that stream their bodies, and so have no endpoint definition. */
  registerStreamingRoutes?(server: FastifyInstance, context: ServerContext): void;
  jobs?: Job[];
  /** getContext works only inside an action, so that `--help` needs no configuration. */
  addAdminCommands?(program: Command, getContext: () => ServerContext): void;
  /** Loads the feature's starter content. Runs at every start, so it skips what is unchanged. */
  importContent?(context: ServerContext, catalogue: RenderedCatalogue): Promise<void>;

  // Each hook below runs inside the transaction of the change that it observes.

  /** For what neither a cascading foreign key nor the account's media prefix removes. */
  beforeAccountDeleted?(
    context: ServerContext,
    transaction: Database,
    userId: string,
  ): Promise<void>;
  /** Runs after clips were saved, deleted or given another status. */
  afterClipsChanged?(
    context: ServerContext,
    transaction: Database,
    clipIds: string[],
  ): Promise<void>;
  /** Runs once for a work, when its overall score is first known. */
  afterWorkScored?(context: ServerContext, transaction: Database, work: WorkRow): Promise<void>;
  /** Runs before a work is deleted by its owner or removed by a moderator. */
  beforeWorkWithdrawn?(context: ServerContext, transaction: Database, work: WorkRow): Promise<void>;
}
