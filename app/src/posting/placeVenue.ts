import type { UseFormReturn } from 'react-hook-form';
import { addressFaultOf, placeOf, searchTextSchema } from '@/components/form/typedAddress';
import type { PostForm } from './postForm';

/** The venue's zone comes from its address, which must therefore be found before the start can be checked. */
export async function placeVenue(form: Pick<UseFormReturn<PostForm>, 'getValues' | 'setValue'>) {
  const address = form.getValues('address');
  if (!searchTextSchema.safeParse(address.text).success) return;
  const outcome = await placeOf(address).then(
    (place) => ({ place }),
    (error: unknown) => {
      const fault = addressFaultOf(error);
      if (!fault) throw error;
      return { fault };
    },
  );
  if (form.getValues('address.text') === address.text) form.setValue('address', { ...address, ...outcome });
}
