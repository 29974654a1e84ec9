import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { blockOtherParty, liftBlock, listBlocks } from './operations';

export const blockRoutes: Routes = (app, { services }, done) => {
  serve(app, API.block, ({ caller, params, query }) =>
    blockOtherParty(services, caller.profile, params.id, query),
  );

  serve(app, API.listBlocks, async ({ caller }) => ({
    items: await listBlocks(services, caller.profile),
    nextCursor: null,
  }));

  serve(app, API.unblock, ({ caller, params }) => liftBlock(services, caller.profile, params.id));

  done();
};
