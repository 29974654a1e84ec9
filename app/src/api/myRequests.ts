import type { CoverPeriod, RequestDetail, RequestSegment } from '@releve/core';
import { pagedQuery } from './pages';

export const myRequestsQuery = (segment: RequestSegment) =>
  pagedQuery<RequestDetail>(['requests', 'mine', 'requests', segment], '/me/requests', { segment });

export const myCoversQuery = (when: CoverPeriod) =>
  pagedQuery<RequestDetail>(['requests', 'mine', 'covers', when], '/me/covers', { when });
