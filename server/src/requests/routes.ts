import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { browseRequests } from './browse';
import { claimRequest } from './claim';
import { showRequest } from './detail';
import { editRequest } from './edit';
import { cancelOpenRequests, listMyBatches } from './myBatches';
import { coverListOf, LISTS } from './listsRepository';
import { listMyRequests } from './myRequests';
import { postBatch, postRequest } from './post';
import { askRelease, cancelRequest, reopenRequest, withdrawFromRequest } from './release';
import { markBatchSeen, markRequestSeen } from './seen';

export const requestRoutes: Routes = (app, { services }, done) => {
  serve(app, API.browseRequests, ({ caller, query }) => browseRequests(services, caller.profile, query));

  serve(app, API.postRequest, async ({ caller, body }, reply) => {
    const { created, request } = await postRequest(services, caller.profile, body);
    reply.code(created ? 201 : 200);
    return request;
  });

  serve(app, API.postBatch, async ({ caller, body }, reply) => {
    const { created, items } = await postBatch(services, caller.profile, body);
    reply.code(created ? 201 : 200);
    return { items };
  });

  serve(app, API.markBatchSeen, ({ caller, params }) => markBatchSeen(services, caller.profile, params.id));

  serve(app, API.listMyBatches, async ({ caller }) => ({
    items: await listMyBatches(services, caller.profile),
  }));

  serve(app, API.cancelBatch, ({ caller, params, body }) =>
    cancelOpenRequests(services, caller.profile, params.id, body.requestIds),
  );

  serve(app, API.readRequest, ({ caller, params }) => showRequest(services, caller.profile, params.id));

  serve(app, API.markRequestSeen, ({ caller, params }) =>
    markRequestSeen(services, caller.profile, params.id),
  );

  serve(app, API.editRequest, ({ caller, params, query, body }) =>
    editRequest(services, caller.profile, params.id, body, query.version),
  );

  serve(app, API.claimRequest, ({ caller, params, query }) =>
    claimRequest(services, caller.profile, params.id, query.version),
  );

  serve(app, API.withdrawFromRequest, ({ caller, params, query }) =>
    withdrawFromRequest(services, caller.profile, params.id, query.version),
  );

  serve(app, API.askRelease, ({ caller, params, query }) =>
    askRelease(services, caller.profile, params.id, query.version),
  );

  serve(app, API.reopenRequest, ({ caller, params, query }) =>
    reopenRequest(services, caller.profile, params.id, query.version),
  );

  serve(app, API.cancelRequest, ({ caller, params, query }) =>
    cancelRequest(services, caller.profile, params.id, query.ifVersion),
  );

  serve(app, API.listMyRequests, ({ caller, query }) =>
    listMyRequests(services, caller.profile, LISTS[`${query.segment} requests`], query),
  );

  serve(app, API.listMyCovers, ({ caller, query }) =>
    listMyRequests(services, caller.profile, coverListOf(query), query),
  );

  done();
};
