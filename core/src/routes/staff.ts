import { certificationSchema } from '../api/certifications';
import { idParamsSchema, reasonSchema } from '../api/fields';
import { pageQuerySchema, pageSchema } from '../api/lists';
import { seenCoverSchema } from '../api/requests';
import {
  figuresSchema,
  memberDetailSchema,
  memberSchema,
  membersQuerySchema,
  reportSchema,
} from '../api/staff';
import type { RouteTable } from './route';

const reads = { method: 'GET', access: 'reviewer' } as const;
const acts = { method: 'POST', access: 'reviewer', params: idParamsSchema, body: reasonSchema } as const;

export const STAFF_ROUTES = {
  reportRequest: {
    method: 'POST',
    path: '/requests/:id/report',
    summary: 'Report a class, or its other party',
    params: idParamsSchema,
    query: seenCoverSchema,
    body: reasonSchema,
  },
  listReports: {
    ...reads,
    path: '/review/reports',
    summary: 'Open reports, oldest first',
    query: pageQuerySchema,
    response: pageSchema(reportSchema),
  },
  closeReport: {
    method: 'POST',
    path: '/review/reports/:id/close',
    summary: 'Close a report',
    access: 'reviewer',
    params: idParamsSchema,
  },
  listMembers: {
    ...reads,
    path: '/review/members',
    summary: 'Members by part of a name or an e-mail address, newest first',
    query: membersQuerySchema,
    response: pageSchema(memberSchema),
  },
  readMember: {
    ...reads,
    path: '/review/members/:id',
    summary: 'A member, with their certifications, counts and past staff actions',
    params: idParamsSchema,
    response: memberDetailSchema,
  },
  suspendMember: {
    ...acts,
    path: '/review/members/:id/suspend',
    summary: 'Suspend a member',
    response: memberDetailSchema,
  },
  restoreMember: {
    ...acts,
    path: '/review/members/:id/restore',
    summary: 'End a suspension',
    response: memberDetailSchema,
  },
  revokeCertification: {
    ...acts,
    path: '/review/certifications/:id/revoke',
    summary: 'Revoke an approved certification',
    response: certificationSchema,
  },
  removeRequest: {
    ...acts,
    path: '/review/requests/:id/remove',
    summary: 'Cancel a class and erase its text',
  },
  readFigures: {
    ...reads,
    path: '/review/figures',
    summary: "The marketplace's figures",
    response: figuresSchema,
  },
} satisfies RouteTable;
