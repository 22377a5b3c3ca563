import { isEqual } from 'es-toolkit';
import type { Alert, AlertCondition, AlertReason } from '../database/schema/alerts.js';
import type { AlertSource } from '../jobs/definitions/care.jobs.js';
import type { AlertContext } from './alert-context.js';
import { detectLowScore, detectScoreDrop } from './score-alert-rules.js';
import { detectDrySpell, detectFrost, detectHeat } from './weather-alert-rules.js';

/** Exposure and framing alone can move a score by less than this. */
const MIN_NOTIFIED_DECLINE = 5;

interface AlertRule {
  reason: AlertReason;
  source: AlertSource;
  detectCondition: (
    plant: AlertContext,
    currentAlert: Alert | undefined,
    now: Date,
  ) => AlertCondition | undefined;
}

const ALERT_RULES: AlertRule[] = [
  { reason: 'low_score', source: 'score', detectCondition: detectLowScore },
  { reason: 'score_drop', source: 'score', detectCondition: detectScoreDrop },
  { reason: 'frost', source: 'weather', detectCondition: detectFrost },
  { reason: 'heat', source: 'weather', detectCondition: detectHeat },
  { reason: 'dry_spell', source: 'weather', detectCondition: detectDrySpell },
];

export type NewAlert = Pick<Alert, 'userId' | 'plantId' | 'reason' | 'condition' | 'createdAt'>;

export interface AlertPlan {
  ended: Alert[];
  /** Alerts that keep their ID and state, with new measurements. */
  updated: Alert[];
  raised: NewAlert[];
}

export function listAlertReasons(source: AlertSource): AlertReason[] {
  return ALERT_RULES.filter((rule) => rule.source === source).map((rule) => rule.reason);
}

/**
 * `currentAlerts` are the plant's alerts that have not ended, in any state. Any of them can be
 * updated or ended, but only the rules of `trigger` raise new ones.
 */
export function planAlertChanges(
  plant: AlertContext,
  currentAlerts: Alert[],
  trigger: AlertSource | null,
  now: Date,
): AlertPlan {
  const { userId, plantId } = plant;
  const plan: AlertPlan = { ended: [], updated: [], raised: [] };
  for (const { reason, source, detectCondition } of ALERT_RULES) {
    const currentAlert = currentAlerts.find((alert) => alert.reason === reason);
    const condition = plant.needsCare ? detectCondition(plant, currentAlert, now) : undefined;
    if (!condition) {
      if (currentAlert) plan.ended.push(currentAlert);
    } else if (source === trigger && needsNewAlert(condition, currentAlert)) {
      if (currentAlert) plan.ended.push(currentAlert);
      plan.raised.push({ userId, plantId, reason, condition, createdAt: now });
    } else if (currentAlert && !isEqual(currentAlert.condition, condition)) {
      plan.updated.push({ ...currentAlert, condition });
    }
  }
  return plan;
}

/** A new alert notifies the user, so a condition that merely continues does not get one. */
function needsNewAlert(condition: AlertCondition, currentAlert: Alert | undefined): boolean {
  if (!currentAlert) return true;
  if (!('score' in condition && 'score' in currentAlert.condition)) return false;
  if (currentAlert.state === 'open') {
    return currentAlert.condition.score - condition.score >= MIN_NOTIFIED_DECLINE;
  }
  // Another drop is a new event, and another low score shows that a resolution did not work.
  return condition.reason === 'score_drop' || currentAlert.state === 'resolved';
}
