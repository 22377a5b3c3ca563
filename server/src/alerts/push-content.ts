import { uniq } from 'es-toolkit';
import type { AlertReason } from '../database/schema/alerts.js';
import type { PushContent } from '../jobs/definitions/care.jobs.js';
import type { AlertDto } from './alerts.dto.js';

/** A push names this many plants and counts the rest. */
export const MAX_NAMED_PLANT_COUNT = 3;

/** Alerts with one heading share a push, so a score that is both low and a drop notifies once. */
export const PUSH_HEADING_BY_REASON: Record<AlertReason, string> = {
  low_score: 'Health alert',
  score_drop: 'Health alert',
  frost: 'Frost risk',
  heat: 'Heat risk',
  dry_spell: 'Dry spell',
};

const LIST_FORMAT = new Intl.ListFormat('en-GB');

type NamedAlert = Pick<AlertDto, 'plantId' | 'plantName' | 'reason' | 'message'>;

/** `namedAlerts` are the alerts of the first few of `plantCount` plants. */
export function composePushContent(namedAlerts: NamedAlert[], plantCount: number): PushContent {
  const [{ plantId, plantName, reason, message }] = namedAlerts;
  const heading = PUSH_HEADING_BY_REASON[reason];
  if (plantCount === 1) {
    return { title: `${heading}: ${plantName}`, body: message, data: { plantId } };
  }
  const names = uniq(namedAlerts.map((alert) => alert.plantName)).sort();
  if (plantCount > names.length) names.push(`${plantCount - names.length} more`);
  return {
    title: `${heading}: ${plantCount} plants`,
    body: `${LIST_FORMAT.format(names)} may need your attention.`,
    data: {},
  };
}
