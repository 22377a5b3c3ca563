import pLimit from 'p-limit';
import { z } from 'zod';
import type { Alert } from '@/types/api.generated';
import { parseJson } from '@/utils/parseJson';
import type { DeviceServices, LocalNotification } from '../device/types';

/** Notifies about new alerts on a phone that receives no pushes. */
export class LocalAlertNotifier {
  private readonly limitUpdates = pLimit(1);
  private seenUntilMs: number | undefined;

  constructor(
    private readonly services: Pick<DeviceServices, 'documentStore' | 'notifications'>,
    private readonly path: string,
  ) {}

  /** Alerts are marked as seen either way, so that enabling notifications replays none. */
  processAlerts(alerts: Alert[], shouldNotify: boolean): Promise<void> {
    const { documentStore, notifications } = this.services;
    return this.limitUpdates(async () => {
      // Null on a session's first load, whose alerts are not news.
      const seenUntilMs =
        this.seenUntilMs ?? parseJson(await documentStore.readText(this.path), z.number());
      const newAlerts = alerts.filter(
        (alert) => Date.parse(alert.createdAt) > (seenUntilMs ?? Infinity),
      );
      const newestMs = Math.max(
        seenUntilMs ?? 0,
        ...alerts.map((alert) => Date.parse(alert.createdAt)),
      );
      this.seenUntilMs = newestMs;
      // A full phone must still notify; it may then repeat one notification after a restart.
      await Promise.allSettled([documentStore.writeText(this.path, JSON.stringify(newestMs))]);
      if (shouldNotify && newAlerts.length > 0)
        await notifications.showNotification(summarizeAlerts(newAlerts));
    });
  }
}

function summarizeAlerts(alerts: Alert[]): LocalNotification {
  const [{ plantId, plantName, message }] = alerts;
  const plantCount = new Set(alerts.map((alert) => alert.plantId)).size;
  if (plantCount === 1) return { title: `${plantName} needs attention`, body: message, plantId };
  return { title: `${plantCount} plants need attention`, body: 'Open Alerts to see what to do.' };
}
