import type { ProfileEdit } from '@releve/core';

/** Without accents, capitals, hyphens or curly apostrophes. */
const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('-', ' ');

/** What staff find a member by. It is stored, since folding every name at each search takes seconds. */
export const searchTextOf = (
  { firstName, lastName }: Pick<ProfileEdit, 'firstName' | 'lastName'>,
  email: string,
) => folded(`${firstName} ${lastName} ${email}`);

export const searchWordsOf = (typed: string) => [...new Set(typed.split(/\s+/).map(folded))];
