import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Caller } from '../caller';
import type { Services } from '../services';

/** Who may call a route. The default is `profile`: a signed-in account that has one. */
type Access = 'anyone' | 'account' | 'profile' | 'reviewer';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set before validation on every route whose access is not `anyone`. */
    caller: Caller;
  }
}

/** A subject's routes. */
export type Routes = FastifyPluginCallbackZod<{ services: Services }>;
