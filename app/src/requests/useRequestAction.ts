import type { Card } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { actOnRequest, type RequestAction } from '@/api/requests';
import { refetchMeAndRequests, reflectInList, rememberDetail } from './queries';

/** Whatever the answer, or the lack of one, the class and the account are then read again. */
export const useRequestAction = (request: Card, action: RequestAction) =>
  useMutation({
    mutationFn: () => actOnRequest(request, action),
    onSuccess(updated) {
      rememberDetail(updated);
      reflectInList(updated);
    },
    onSettled: refetchMeAndRequests,
  });
