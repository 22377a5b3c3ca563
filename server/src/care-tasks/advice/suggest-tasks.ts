import { uniqBy } from 'es-toolkit';
import type { CareTask, CareTaskKind } from '../../database/schema/care-tasks.js';
import type { CareContext } from '../care-context.js';
import type { Advice, AdviceRule } from './advice.js';
import { suggestFeeding } from './feeding-advice.js';
import { suggestHealthCheck, suggestSeasonalCheck } from './inspection-advice.js';
import {
  suggestBetterLight,
  suggestFrostProtection,
  suggestHeatProtection,
} from './position-advice.js';
import { suggestPruning, suggestSummerTrim } from './pruning-advice.js';
import { suggestWatering } from './watering-advice.js';

export type Suggestion = Omit<Advice, 'reason'> & Pick<CareTask, 'kind' | 'reasonByUnits'>;

/** Within a kind, the more urgent rule comes first. */
const ADVICE_RULES: [CareTaskKind, AdviceRule][] = [
  ['water', suggestWatering],
  ['fertilise', suggestFeeding],
  ['prune', suggestPruning],
  ['prune', suggestSummerTrim],
  ['move', suggestFrostProtection],
  ['move', suggestHeatProtection],
  ['move', suggestBetterLight],
  ['inspect', suggestHealthCheck],
  ['inspect', suggestSeasonalCheck],
];

/** Returns at most one suggestion of each kind, which limits a plant to five open tasks. */
export function suggestTasks(plant: CareContext): Suggestion[] {
  if (!plant.needsCare) return [];
  const suggestions = ADVICE_RULES.flatMap(([kind, rule]) => applyRule(plant, kind, rule) ?? []);
  return uniqBy(suggestions, ({ kind }) => kind);
}

/** Words the reason in both unit systems, so that a change of units also applies to the history. */
function applyRule(
  plant: CareContext,
  kind: CareTaskKind,
  rule: AdviceRule,
): Suggestion | undefined {
  const metricAdvice = rule(plant, 'metric');
  const imperialAdvice = rule(plant, 'imperial');
  if (!metricAdvice || !imperialAdvice) return undefined;
  const { reason, ...advice } = metricAdvice;
  return { ...advice, kind, reasonByUnits: { metric: reason, imperial: imperialAdvice.reason } };
}
