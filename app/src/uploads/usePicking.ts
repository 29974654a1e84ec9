import { LIMITS } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Upload } from '@/api/upload';
import type { Picker } from './pickers';
import { prepareUpload } from './prepareUpload';

const fits = (upload: Upload) => upload.size <= LIMITS.fileBytes;

/** Lets the user choose a file, and turns down at once one that could not be sent. */
export function usePicking(onPicked: (upload: Upload) => void) {
  const { t } = useTranslation();
  const { mutate, data, isError, isPending } = useMutation({
    mutationFn: async (picker: Picker) => {
      const asset = await picker();
      return asset && prepareUpload(asset);
    },
    onSuccess: (upload) => {
      if (upload && fits(upload)) onPicked(upload);
    },
  });
  const oversize = data && !fits(data) ? t('errors.too_large') : undefined;
  return { pick: mutate, isPicking: isPending, fault: isError ? t('fields.file_unreadable') : oversize };
}
