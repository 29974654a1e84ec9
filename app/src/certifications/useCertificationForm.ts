import { zodResolver } from '@hookform/resolvers/zod';
import {
  certificationUploadSchema,
  disciplinesSchema,
  type CertificationUpload,
  type Day,
} from '@releve/core';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { submitCertification } from '@/api/certifications';
import { useToday } from '@/api/me';
import type { Upload } from '@/api/upload';
import { useSubmission } from '@/components/form/useSubmission';

const certificationFormSchema = (today: Day) =>
  certificationUploadSchema.extend({
    disciplines: disciplinesSchema,
    // Checked here too, to spare an upload that the server would refuse.
    expiresOn: certificationUploadSchema.shape.expiresOn.refine((day) => day >= today, 'already_expired'),
    file: z.custom<Upload | null>().pipe(z.custom<Upload>((upload) => upload !== null, 'required')),
  });

export function useCertificationForm(known: Partial<CertificationUpload>) {
  const { disciplines = [], number = '', issuer = '', expiresOn = '', replaces } = known;
  const form = useForm({
    resolver: zodResolver(certificationFormSchema(useToday())),
    mode: 'onTouched',
    defaultValues: { disciplines, number, issuer, expiresOn, file: null },
  });
  const submission = useSubmission(form, ({ file, ...details }, onProgress) =>
    submitCertification({ ...details, replaces }, file, onProgress),
  );
  return { control: form.control, submission };
}
