import { uniqBy } from 'es-toolkit';
import type { Candidate } from '../database/schema/identifications.js';
import type { Prediction } from '../plant-model/plant-classifier.js';
import type { Species } from '../species/species.dto.js';

const MIN_CONFIDENCE = 0.2;
const MAX_CANDIDATE_COUNT = 3;

export function isConfidentEnough(prediction: Prediction): boolean {
  return prediction.confidence >= MIN_CONFIDENCE;
}

/** `predictions` are sorted, most confident first. Synonyms and subspecies give one candidate. */
export function buildCandidates(
  predictions: Prediction[],
  speciesByName: ReadonlyMap<string, Pick<Species, 'id' | 'displayName' | 'scientificName'>>,
): Candidate[] {
  const candidates = predictions.map(({ scientificName, confidence }) => {
    const species = speciesByName.get(scientificName);
    return {
      name: species?.displayName ?? scientificName,
      scientificName: species?.scientificName ?? scientificName,
      confidence,
      speciesId: species?.id ?? null,
    };
  });
  return uniqBy(candidates, (candidate) => candidate.scientificName).slice(0, MAX_CANDIDATE_COUNT);
}
