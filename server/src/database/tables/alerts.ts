import { NOTIFICATION_KINDS } from '@releve/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';
import { certifications } from './certifications';
import { profiles } from './profiles';
import { requests } from './requests';

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    requestId: uuid().references(() => requests.id, { onDelete: 'cascade' }),
    certificationId: uuid().references(() => certifications.id, { onDelete: 'cascade' }),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index('notifications_by_profile').on(table.profileId, table.createdAt, table.id)],
);
