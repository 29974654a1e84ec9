import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { readTimetable, removeEntry, saveEntry, suggestEntries } from './operations';

export const timetableRoutes: Routes = (app, { services }, done) => {
  serve(app, API.readTimetable, async ({ caller }) => ({
    items: await readTimetable(services, caller.profile),
  }));

  serve(app, API.suggestTimetableEntries, async ({ caller }) => ({
    items: await suggestEntries(services, caller.profile),
  }));

  serve(app, API.saveTimetableEntry, ({ caller, params, body }) =>
    saveEntry(services, caller.profile, params.id, body),
  );

  serve(app, API.deleteTimetableEntry, ({ caller, params }) =>
    removeEntry(services, caller.profile, params.id),
  );

  done();
};
