import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { detailQuery } from '@/api/requests';
import { Failure } from '@/components/Failure';
import { Spinner } from '@/components/Spinner';
import { currentLocale } from '@/stores/language';
import { formRepeating, type PostForm } from '@/posting/postForm';
import { ReplaceDraftDialog } from './ReplaceDraftDialog';

interface Props {
  requestId: string;
  /** The form holds something typed, which is not replaced without a question. */
  isFormInUse: boolean;
  /** Gets the values with which to fill the form, or null to leave it as it is. */
  onSettled: (values: PostForm | null) => void;
}

/** Fetches the request that is to be posted again. */
export function RepeatOffer({ requestId, isFormInUse, onSettled }: Props) {
  const { data: request, error, isFetching, refetch } = useQuery(detailQuery(requestId));
  const fill = () => onSettled(request ? formRepeating(request, currentLocale()) : null);

  const canFill = request !== undefined && !isFormInUse;
  const fillUnasked = useEffectEvent(fill);
  useEffect(() => {
    if (canFill) fillUnasked();
  }, [canFill]);

  if (!request) return isFetching ? <Spinner /> : <Failure error={error} onRetry={refetch} />;
  return isFormInUse && <ReplaceDraftDialog onReplace={fill} onKeep={() => onSettled(null)} />;
}
