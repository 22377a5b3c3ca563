import { Injectable } from '@nestjs/common';
import { and, arrayContains, desc, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import { without } from 'es-toolkit';
import { Database } from '../database/database.js';
import { species, speciesCategoryEnum, speciesNames } from '../database/schema/species.js';
import { GARDEN_PLANT_WEIGHT, MATCH_SCORES, type SearchTerms } from './search-ranking.js';
import type { LightNeed, Species } from './species.dto.js';

const MINIMUM_TRIGRAM_QUERY_LENGTH = 3;
// Below the 0.3 of pg_trgm's % operator: "fuschia" and "fuchsia" have a similarity of 0.23.
const MINIMUM_GARDEN_NAME_SIMILARITY = 0.2;
const MINIMUM_SUGGESTED_POPULARITY = 2;
const SUGGESTED_CATEGORIES = without(
  speciesCategoryEnum.enumValues,
  'weed',
  'houseplant',
  'aquatic',
);

export interface RowRange {
  offset: number;
  limit: number;
}

export interface NameMatch {
  /** The normalised name that matched. */
  name: string;
  species: Species;
}

/** Selects (species_id, name, score) for each way in which a name matches. Each uses an index. */
function selectScoredNames({ text, exactTerms }: SearchTerms): SQL {
  const selections = [
    sql`select species_id, name, weight + term.score as score from ${speciesNames}
      join unnest(${sql.param(exactTerms.map((term) => term.name))}::text[],
        ${sql.param(exactTerms.map((term) => term.score))}::int[]) as term (name, score) using (name)`,
    sql`select species_id, name, weight + ${MATCH_SCORES.namePrefix} - length(name)
      from ${speciesNames} where name like ${`${text}%`}`,
  ];
  if (text.length >= MINIMUM_TRIGRAM_QUERY_LENGTH) {
    const similarityScore = sql`weight + ${MATCH_SCORES.similarity} * similarity(name, ${text})`;
    selections.push(
      sql`select species_id, name, weight + ${MATCH_SCORES.wordPrefix} - length(name)
        from ${speciesNames} where name like ${`% ${text}%`}`,
      sql`select species_id, name, ${similarityScore} from ${speciesNames} where name % ${text}`,
      sql`select species_id, name, ${similarityScore} from ${speciesNames}
        where name like ${`${text.slice(0, 2)}%`} and weight >= ${GARDEN_PLANT_WEIGHT}
          and similarity(name, ${text}) >= ${MINIMUM_GARDEN_NAME_SIMILARITY}`,
    );
  }
  return sql.join(selections, sql` union all `);
}

@Injectable()
export class SpeciesRepository {
  constructor(private readonly database: Database) {}

  async findSpecies(speciesId: string): Promise<Species | undefined> {
    const rows = await this.database.select().from(species).where(eq(species.id, speciesId));
    return rows.at(0);
  }

  listByScientificNames(normalisedNames: string[]): Promise<NameMatch[]> {
    return this.database
      .select({ name: speciesNames.name, species })
      .from(speciesNames)
      .innerJoin(species, eq(species.id, speciesNames.speciesId))
      .where(and(eq(speciesNames.isScientific, true), inArray(speciesNames.name, normalisedNames)));
  }

  searchNames(terms: SearchTerms, { offset, limit }: RowRange): Promise<NameMatch[]> {
    const rankedNames = sql`(
      select * from (
        select distinct on (species_id) * from (${selectScoredNames(terms)}) as scored_names
        order by species_id, score desc, name
      ) as best_names
      order by score desc, species_id offset ${offset} limit ${limit}
    ) as ranked_names`;
    return this.database
      .select({ name: sql<string>`ranked_names.name`, species })
      .from(species)
      .innerJoin(rankedNames, eq(species.id, sql`ranked_names.species_id`))
      .orderBy(sql`ranked_names.score desc`, species.id);
  }

  /** Lists the most popular and best-suited plants first, alternating between categories. */
  listGardenSpecies(light: LightNeed | undefined, { offset, limit }: RowRange): Promise<Species[]> {
    const prefersLight = light ? eq(species.lightNeed, light) : sql`false`;
    const suitability = sql`${species.popularity} + (${prefersLight})::int`;
    const indexInCategory = sql`row_number() over (partition by ${species.category}, ${suitability} order by ${species.careRowIndex})`;
    return this.database
      .select()
      .from(species)
      .where(
        and(
          inArray(species.category, SUGGESTED_CATEGORIES),
          gte(species.popularity, MINIMUM_SUGGESTED_POPULARITY),
          light && arrayContains(species.toleratedLight, [light]),
        ),
      )
      .orderBy(desc(suitability), indexInCategory, species.category)
      .offset(offset)
      .limit(limit);
  }
}
