import { useMutation } from '@tanstack/react-query';
import { actOnClass, type ClassAction } from '../../api/classes';
import { refetchOwnAffairs, reflectInList, rememberDetail } from '../../live/staleData';

/** Whatever the answer, or the lack of one, the class and the account are then read again. */
export const useClassAction = (id: string, action: ClassAction) =>
  useMutation({
    mutationFn: () => actOnClass(id, action),
    onSuccess(request) {
      rememberDetail(request);
      reflectInList(request);
    },
    onSettled: refetchOwnAffairs,
  });
