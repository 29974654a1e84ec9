import type { NewRequest, PostedRequest } from '@releve/core';
import { callApi } from './client';

/** Safe to repeat: the server knows a post by the id that the app gave it. */
export const postRequest = (data: NewRequest) =>
  callApi<PostedRequest>({ method: 'POST', url: '/requests', data });
