import { API } from '@releve/core';
import { requireProfile } from '../caller';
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
  serve(app, API.browseRequests, ({ caller, query }) =>
    browseRequests(services, requireProfile(caller), query),
  );

  serve(app, API.postRequest, async ({ caller, body }, reply) => {
    const { created, request } = await postRequest(services, requireProfile(caller), body);
    reply.code(created ? 201 : 200);
    return request;
  });

  serve(app, API.postBatch, async ({ caller, body }, reply) => {
    const { created, items } = await postBatch(services, requireProfile(caller), body);
    reply.code(created ? 201 : 200);
    return { items };
  });

  serve(app, API.markBatchSeen, ({ caller, params }) =>
    markBatchSeen(services, requireProfile(caller), params.id),
  );

  serve(app, API.listMyBatches, async ({ caller }) => ({
    items: await listMyBatches(services, requireProfile(caller)),
  }));

  serve(app, API.cancelBatch, ({ caller, params, body }) =>
    cancelOpenRequests(services, requireProfile(caller), params.id, body.requestIds),
  );

  serve(app, API.readRequest, ({ caller, params }) =>
    showRequest(services, requireProfile(caller), params.id),
  );

  serve(app, API.markRequestSeen, ({ caller, params }) =>
    markRequestSeen(services, requireProfile(caller), params.id),
  );

  serve(app, API.editRequest, ({ caller, params, query, body }) =>
    editRequest(services, requireProfile(caller), params.id, body, query.version),
  );

  serve(app, API.claimRequest, ({ caller, params, query }) =>
    claimRequest(services, requireProfile(caller), params.id, query.version),
  );

  serve(app, API.withdrawFromRequest, ({ caller, params, query }) =>
    withdrawFromRequest(services, requireProfile(caller), params.id, query.version),
  );

  serve(app, API.askRelease, ({ caller, params, query }) =>
    askRelease(services, requireProfile(caller), params.id, query.version),
  );

  serve(app, API.reopenRequest, ({ caller, params, query }) =>
    reopenRequest(services, requireProfile(caller), params.id, query.version),
  );

  serve(app, API.cancelRequest, ({ caller, params, query }) =>
    cancelRequest(services, requireProfile(caller), params.id, query.ifVersion),
  );

  serve(app, API.listMyRequests, ({ caller, query }) =>
    listMyRequests(services, requireProfile(caller), LISTS[`${query.segment} requests`], query),
  );

  serve(app, API.listMyCovers, ({ caller, query }) =>
    listMyRequests(services, requireProfile(caller), coverListOf(query), query),
  );

  done();
};
