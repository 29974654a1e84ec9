import { API } from '@releve/core';
import { requireProfile } from '../caller';
import { serve, type Routes } from '../http/routes';
import { readTimetable, removeEntry, saveEntry, suggestEntries } from './operations';

export const timetableRoutes: Routes = (app, { services }, done) => {
  serve(app, API.readTimetable, async ({ caller }) => ({
    items: await readTimetable(services, requireProfile(caller)),
  }));

  serve(app, API.suggestTimetableEntries, async ({ caller }) => ({
    items: await suggestEntries(services, requireProfile(caller)),
  }));

  serve(app, API.saveTimetableEntry, ({ caller, params, body }) =>
    saveEntry(services, requireProfile(caller), params.id, body),
  );

  serve(app, API.deleteTimetableEntry, ({ caller, params }) =>
    removeEntry(services, requireProfile(caller), params.id),
  );

  done();
};
