import { epochMs, type Certification } from '@releve/core';

export const newestFirst = (certifications: readonly Certification[]) =>
  [...certifications].sort((a, b) => epochMs(b.createdAt) - epochMs(a.createdAt));
