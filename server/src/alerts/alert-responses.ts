import { formatAlertMessage, getAlertSeverity } from './alert-messages.js';
import type { AlertDto } from './alerts.dto.js';
import type { AlertDetails } from './alerts.repository.js';

export function toAlertDto(alert: AlertDetails): AlertDto {
  return {
    ...alert,
    severity: getAlertSeverity(alert.condition),
    message: formatAlertMessage(alert.condition, alert.units),
    createdAt: alert.createdAt.toISOString(),
  };
}
