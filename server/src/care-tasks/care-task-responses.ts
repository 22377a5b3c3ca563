import type { Units } from '../alerts/format-measurements.js';
import type { CareTaskDto } from './care-tasks.dto.js';
import type { CareTaskDetails } from './care-tasks.repository.js';

export function toCareTaskDto(task: CareTaskDetails, today: string, units: Units): CareTaskDto {
  return {
    ...task,
    reason: task.reasonByUnits[units],
    dueStatus: getDueStatus(task.dueAt, today),
    completedAt: task.completedAt?.toISOString() ?? null,
  };
}

function getDueStatus(dueAt: string, today: string): CareTaskDto['dueStatus'] {
  if (dueAt === today) return 'today';
  return dueAt < today ? 'overdue' : 'upcoming';
}
