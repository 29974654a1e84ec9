import type { Card } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { actOnClass, type ClassAction } from '../../api/classes';
import { refetchOwnAffairs, reflectInList, rememberDetail } from '../../live/staleData';

/** Whatever the answer, or the lack of one, the class and the account are then read again. */
export const useClassAction = (lesson: Card, action: ClassAction) =>
  useMutation({
    mutationFn: () => actOnClass(lesson, action),
    onSuccess(request) {
      rememberDetail(request);
      reflectInList(request);
    },
    onSettled: refetchOwnAffairs,
  });
