import type { JointDubState } from '@cuebird/domain/community/jointDubs';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { clips } from '../clips/tables';
import { instant } from '../database/columns';
import { works } from '../works/tables';

export const jointDubs = pgTable(
  'joint_dubs',
  {
    id: uuid().primaryKey(),
    clipId: text()
      .notNull()
      .references(() => clips.id),
    /** `expired` is not stored: it is `pending` after expiresAt. */
    state: text().$type<Exclude<JointDubState, 'expired'>>().notNull(),
    hostId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    hostSpeaker: text().notNull(),
    hostWorkId: uuid().references(() => works.id, { onDelete: 'set null' }),
    guestId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    guestSpeaker: text().notNull(),
    guestWorkId: uuid().references(() => works.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.hostId),
    index().on(table.guestId),
    index().on(table.hostWorkId),
    index().on(table.guestWorkId),
  ],
);
export type JointDubRow = typeof jointDubs.$inferSelect;
