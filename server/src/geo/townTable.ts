import type { Point } from '@releve/core';

/** A commune, an arrondissement of Paris, Lyon or Marseille, or a former commune whose name lives on. */
export interface Town extends Point {
  /** Its INSEE code. */
  code: string;
  /** The code of the commune that it is, or is part of. */
  commune: string;
  name: string;
  /** The name as it is searched. */
  key: string;
  postcodes: string[];
  population: number;
}

/** What the build derives from the public data sets, which are too large to read at each start. */
export interface TownTable {
  communes: Town[];
  districts: Town[];
  formerCommunes: Town[];
  /** The commune that took over each code no longer in use. */
  successors: Record<string, string>;
  /** Departments and regions. */
  areas: { key: string; departments: string[] }[];
}

/** Overseas departments have three digits. */
export const departmentOf = (code: string) => code.slice(0, code >= '97' ? 3 : 2);
