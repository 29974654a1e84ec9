import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { readFigures } from './figures';
import { listMembers, readMember } from './members';
import { removeRequest } from './removal';
import { closeReport, listReports, reportRequest } from './reports';
import { revokeCertification } from './revocation';
import { restoreMember, suspendMember } from './suspension';

export const staffRoutes: Routes = (app, { services }, done) => {
  serve(app, API.reportRequest, ({ caller, params, body, query }) =>
    reportRequest(services, caller.profile, params.id, body.reason, query),
  );
  serve(app, API.listReports, ({ caller, query }) => listReports(services, caller, query));
  serve(app, API.closeReport, ({ caller, params }) => closeReport(services, caller, params.id));

  serve(app, API.listMembers, ({ query }) => listMembers(services, query));
  serve(app, API.readMember, ({ params }) => readMember(services, params.id));
  serve(app, API.readFigures, () => readFigures(services));

  serve(app, API.suspendMember, ({ caller, params, body }) =>
    suspendMember(services, caller, params.id, body.reason),
  );
  serve(app, API.restoreMember, ({ caller, params, body }) =>
    restoreMember(services, caller, params.id, body.reason),
  );
  serve(app, API.revokeCertification, ({ caller, params, body }) =>
    revokeCertification(services, caller, params.id, body.reason),
  );
  serve(app, API.removeRequest, ({ caller, params, body }) =>
    removeRequest(services, caller, params.id, body.reason),
  );

  done();
};
