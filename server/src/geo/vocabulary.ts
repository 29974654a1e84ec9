const setOf = (words: string) => new Set(words.split(' '));

/** People leave these out or get them wrong, so names are compared without them. */
export const LITTLE_WORDS = setOf('a arrondissement au aux d de des du en et l la le les lez s sur');

export const ARTICLES = setOf('l la le les');

export const STREET_TYPES = setOf(
  'allee avenue boulevard carrefour chaussee chemin cite clos cour cours esplanade faubourg hameau impasse ' +
    'lotissement mail montee parvis passage place promenade quai residence rond route rue ruelle sentier square ' +
    'traverse villa voie',
);

/** People leave these out: "avenue Leclerc". */
export const RANKS = setOf(
  'abbe adjudant amiral capitaine caporal cardinal chanoine colonel commandant docteur general gouverneur ' +
    'lieutenant marechal president professeur sergent',
);

/** What these introduce is part of a street's name, even if a town is called the same. */
export const TITLES = new Set([
  ...RANKS,
  ...setOf(
    'basse belle bonne derriere deux freres grand grande haute mon mont neuve petit petite porte quartier quatre ' +
      'reine roi saint sainte sous trois vieille vieux',
  ),
]);

/** After a street's name, these make it another street's: "rue du Port Neuf", "rue du Moulin de Pierre". */
export const NAME_SEQUELS = setOf(
  'bas basse blanc blanche d de des du est et haut haute inferieur inferieure neuf neuve noir noire nord ouest ' +
    'prolonge prolongee rouge royal royale saint sainte sud superieur superieure vert verte vieille vieux',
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
