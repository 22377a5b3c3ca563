import { isEqual } from 'es-toolkit';
import type { CareTask, careTasks, CareTopic } from '../database/schema/care-tasks.js';
import type { Suggestion } from './advice/suggest-tasks.js';
import { addDays, getLocalDate } from '../clock/calendar-dates.js';
import type { CareContext } from './care-context.js';

export type TaskValues = typeof careTasks.$inferInsert;

/** The latest time at which a task of `topic` was done or skipped. */
export interface TopicCompletion {
  topic: CareTopic;
  completedAt: Date;
}

export interface TaskHistory {
  /** The tasks in the open state, withdrawn ones included. */
  pendingTasks: CareTask[];
  completions: TopicCompletion[];
}

export interface TaskPlan {
  withdrawn: CareTask[];
  /** New tasks, and existing ones that have changed. */
  saved: TaskValues[];
}

/** An existing task keeps its ID for as long as it is not done or skipped. */
export function planTaskChanges(
  plant: CareContext,
  suggestions: Suggestion[],
  { pendingTasks, completions }: TaskHistory,
): TaskPlan {
  const { userId, plantId, today } = plant;
  const openTasks = pendingTasks.filter((task) => !task.isWithdrawn);
  const saved: TaskValues[] = [];

  for (const suggestion of suggestions) {
    const { kind, topic, text, reasonByUnits, leadDays } = suggestion;
    const dueAt = addDays(today, leadDays);
    const openTask = openTasks.find((task) => task.topic === topic);
    if (openTask) {
      const updatedTask = { ...openTask, text, reasonByUnits };
      // New text, such as the next season's check, is not overdue on account of the old.
      if (text !== openTask.text) updatedTask.dueAt = dueAt;
      if (!isEqual(updatedTask, openTask)) saved.push(updatedTask);
    } else if (hasIntervalElapsed(plant, suggestion, completions)) {
      const id = pendingTasks.find((task) => task.topic === topic)?.id;
      saved.push({ id, userId, plantId, kind, topic, text, reasonByUnits, dueAt });
    }
  }

  const withdrawn = openTasks.filter(
    (task) => !suggestions.some(({ topic }) => topic === task.topic),
  );
  return { withdrawn, saved };
}

function hasIntervalElapsed(
  { today, timeZone }: CareContext,
  { topic, intervalDays }: Suggestion,
  completions: TopicCompletion[],
): boolean {
  const completion = completions.find((candidate) => candidate.topic === topic);
  if (!completion) return true;
  return addDays(getLocalDate(completion.completedAt, timeZone), intervalDays) <= today;
}
