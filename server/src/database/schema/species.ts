import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, smallint, text } from 'drizzle-orm/pg-core';

export const lightNeedEnum = pgEnum('light_need', ['full', 'part', 'shade']);
export const waterNeedEnum = pgEnum('water_need', ['low', 'medium', 'high']);
export const heatToleranceEnum = pgEnum('heat_tolerance', ['low', 'medium', 'high']);
export const lifeCycleEnum = pgEnum('life_cycle', ['annual', 'biennial', 'perennial']);
export const pruningSeasonEnum = pgEnum('pruning_season', [
  'spring',
  'summer',
  'autumn',
  'winter',
  'none',
]);
export const taxonRankEnum = pgEnum('taxon_rank', ['species', 'genus']);
export const speciesCategoryEnum = pgEnum('species_category', [
  'vegetable',
  'herb',
  'fruit',
  'flower',
  'bulb',
  'foliage',
  'climber',
  'shrub',
  'tree',
  'succulent',
  'aquatic',
  'lawn',
  'houseplant',
  'weed',
]);

/** One row for each species or garden genus. A null trait is unknown. Rows are never deleted. */
export const species = pgTable(
  'species',
  {
    id: text().primaryKey(),
    rank: taxonRankEnum().notNull(),
    scientificName: text().notNull(),
    displayName: text().notNull(),
    family: text().notNull(),
    commonNames: text().array().notNull(),
    synonyms: text().array().notNull(),
    /** Set only for entries of the care table, as are `popularity` and `careRowIndex`. */
    category: speciesCategoryEnum(),
    /** From 1 (specialist) to 3 (known to most gardeners). */
    popularity: smallint(),
    careRowIndex: smallint(),
    /** Rank of the care table row that supplied the traits. */
    traitRank: taxonRankEnum(),
    lightNeed: lightNeedEnum(),
    /** Every light category that the plant grows well in, `lightNeed` included. */
    toleratedLight: lightNeedEnum().array(),
    waterNeed: waterNeedEnum(),
    frostHardy: boolean(),
    heatTolerance: heatToleranceEnum(),
    lifeCycle: lifeCycleEnum(),
    pruningSeason: pruningSeasonEnum(),
    evergreen: boolean(),
    /** Whether commonly grown forms have purple, red, silver, gold or variegated leaves. */
    colouredFoliage: boolean(),
  },
  (table) => [
    index('species_category_index')
      .on(table.category)
      .where(sql`category is not null`),
  ],
);

/** The search index: one row for each normalised name of a species, rebuilt by each catalogue load. */
export const speciesNames = pgTable(
  'species_names',
  {
    // No foreign key: species rows are never deleted, and the per-row check would slow the load.
    speciesId: text().notNull(),
    name: text().notNull(),
    /** True for the scientific name and its synonyms, false for a common name. */
    isScientific: boolean().notNull(),
    /** Points that a match on this name adds to the search score. */
    weight: smallint().notNull(),
  },
  (table) => [
    index('species_names_name_index').on(table.name.op('text_pattern_ops')),
    index('species_names_trigram_index').using('gin', table.name.op('gin_trgm_ops')),
  ],
);

/** At most one row: the content hash of the loaded catalogue. */
export const speciesCatalogueVersion = pgTable('species_catalogue_version', {
  version: text().primaryKey(),
});
