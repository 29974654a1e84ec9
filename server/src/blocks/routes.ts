import { API } from '@releve/core';
import { requireProfile } from '../caller';
import { serve, type Routes } from '../http/routes';
import { blockOtherParty, liftBlock, listBlocks } from './operations';

export const blockRoutes: Routes = (app, { services }, done) => {
  serve(app, API.block, ({ caller, params }) => blockOtherParty(services, requireProfile(caller), params.id));

  serve(app, API.listBlocks, async ({ caller }) => ({
    items: await listBlocks(services, requireProfile(caller)),
    nextCursor: null,
  }));

  serve(app, API.unblock, ({ caller, params }) => liftBlock(services, requireProfile(caller), params.id));

  done();
};
