import type { CoverPeriod, RequestDetail, RequestSegment } from '@releve/core';
import { pagedQuery } from './pages';

export const myRequestsQuery = (segment: RequestSegment) =>
  pagedQuery<RequestDetail>(['classes', 'mine', 'requests', segment], '/me/requests', { segment });

export const myCoversQuery = (when: CoverPeriod) =>
  pagedQuery<RequestDetail>(['classes', 'mine', 'covers', when], '/me/covers', { when });
