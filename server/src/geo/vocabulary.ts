const setOf = (words: string) => new Set(words.split(' '));

/** People leave these out or get them wrong, so names are compared without them. */
export const LITTLE_WORDS = setOf('a arrondissement au aux d de des du en et l la le les lez s sur');

export const ARTICLES = setOf('l la le les');

export const STREET_TYPES = setOf(
  'allee avenue boulevard carrefour chaussee chemin cite clos cour cours esplanade faubourg hameau impasse ' +
    'lotissement mail montee parvis passage place promenade quai residence rond route rue ruelle sentier square ' +
    'traverse villa voie',
);

/** What these introduce is part of a street's name, even if a town is called the same. */
export const TITLES = setOf(
  'abbe adjudant amiral basse belle bonne capitaine caporal cardinal chanoine colonel commandant derriere deux docteur ' +
    'freres general gouverneur grand grande haute lieutenant marechal mon mont neuve petit petite porte ' +
    'president professeur quartier quatre reine roi saint sainte sergent sous trois vieille vieux',
);

/** The same goes for these: "avenue Vincent Auriol" is not in Auriol. */
export const FIRST_NAMES = setOf(
  'adolphe albert alexandre alfred alphonse andre antoine auguste camille charles claude edmond edouard emile ' +
    'ernest etienne eugene felix francois gabriel gaston georges gustave henri henry jacqueline jacques jean ' +
    'jeanne joseph jules leon louis louise lucien marcel marguerite marie maurice michel paul philippe pierre ' +
    'raymond rene robert roger simone victor vincent',
);

/** These end a street's name and begin directions inside the building. */
export const COMPLEMENTS = setOf('appartement batiment entree escalier etage immeuble');

/** What may follow a house number, besides a single letter. */
export const NUMBER_SUFFIXES = setOf('bis ter quater quinquies');

const SHORT_FORMS = {
  allee: 'all allees',
  appartement: 'app appt apt',
  arrondissement: 'arr arrdt arrt',
  avenue: 'av ave',
  batiment: 'bat',
  boulevard: 'bd bld blvd boul bvd',
  chemin: 'ch che chem',
  commandant: 'cdt',
  cours: 'crs',
  docteur: 'dr',
  escalier: 'esc',
  faubourg: 'fbg fg',
  general: 'gal gen gl',
  grand: 'gd',
  grande: 'gde',
  impasse: 'imp',
  lieutenant: 'lt',
  lotissement: 'lot',
  marechal: 'mal',
  place: 'pl',
  president: 'pdt',
  professeur: 'pr',
  residence: 'res',
  route: 'rte',
  rue: 'r',
  saint: 'st',
  sainte: 'ste',
  sous: 'ss',
  square: 'sq',
};

export const LONG_FORMS = new Map(
  Object.entries(SHORT_FORMS).flatMap(([long, shorts]) => shorts.split(' ').map((short) => [short, long])),
);
