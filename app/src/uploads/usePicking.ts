import { LIMITS } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Upload } from '@/api/upload';
import { discardCopy } from './localCopy';
import type { Picker } from './pickers';
import { prepareUpload } from './prepareUpload';

const fits = (upload: Upload) => upload.size <= LIMITS.fileBytes;

/**
 * Lets the user choose a file, and turns down at once one that could not be sent.
 * When the chosen file is replaced or its form closes, its sending stops and the app's copy is erased.
 */
export function usePicking(chosen: Upload | null, onPicked: (upload: Upload) => void) {
  const { t } = useTranslation();
  const { uri, transfer } = chosen ?? {};
  useEffect(
    () => () => {
      transfer?.abort();
      if (uri) discardCopy(uri);
    },
    [uri, transfer],
  );

  const { mutate, data, isError, isPending } = useMutation({
    mutationFn: async (picker: Picker) => {
      const asset = await picker();
      return asset && prepareUpload(asset);
    },
    onSuccess: (upload) => {
      if (!upload) return;
      if (fits(upload)) onPicked(upload);
      else discardCopy(upload.uri);
    },
  });
  const oversize = data && !fits(data) ? t('errors.too_large') : undefined;
  return { pick: mutate, isPicking: isPending, fault: isError ? t('fields.file_unreadable') : oversize };
}
