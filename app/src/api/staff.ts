import { API, type RequestDetail } from '@releve/core';
import { callApi } from './client';
import { defineSubject } from './subject';

const staff = defineSubject('staff');

export const reportsQuery = staff.pages(API.listReports, { query: {} });
export const membersQuery = (q: string) => staff.pages(API.listMembers, { query: { q } });
export const memberQuery = (id: string) => staff.query(API.readMember, { params: { id } });
export const refreshReportsAndMembers = () => void staff.refresh();

// A subject of its own, since it is too costly to count again at each report or review.
export const figuresQuery = defineSubject('figures').query(API.readFigures, {});

const giving = (id: string, reason: string) => ({ params: { id }, body: { reason } });

export const reportRequest = ({ id, coveredAt }: RequestDetail, reason: string) =>
  callApi(API.reportRequest, { ...giving(id, reason), query: { coveredAt: coveredAt ?? undefined } });

export const closeReport = (id: string) => callApi(API.closeReport, { params: { id } }).then(staff.refresh);

const ACTIONS = {
  revoke: API.revokeCertification,
  suspend: API.suspendMember,
  restore: API.restoreMember,
  remove: API.removeRequest,
};

export const actAsStaff = (kind: keyof typeof ACTIONS, id: string, reason: string) =>
  callApi(ACTIONS[kind], giving(id, reason)).then(staff.refresh);
