import { describe, expect, it } from 'vitest';
import { createCareContext } from '../../test/support/test-care-context.js';
import type { CareTask } from '../database/schema/care-tasks.js';
import type { Suggestion } from './advice/suggest-tasks.js';
import { planTaskChanges, type TaskHistory } from './plan-task-changes.js';

const PLANT = createCareContext({ today: '2027-07-15', timeZone: 'America/Chicago' });
const WORDING = {
  kind: 'move',
  topic: 'light',
  text: 'Move the pot',
  reasonByUnits: { metric: 'Too dark.', imperial: 'Too dark.' },
} as const;
const SUGGESTION: Suggestion = { ...WORDING, leadDays: 14, intervalDays: 3 };
const TASK: CareTask = {
  ...WORDING,
  id: 'task',
  userId: 'user',
  plantId: 'plant',
  dueAt: '2027-07-01',
  state: 'open',
  isWithdrawn: false,
  completedAt: null,
};

function planChanges(suggestions: Suggestion[], history: Partial<TaskHistory> = {}) {
  return planTaskChanges(PLANT, suggestions, { pendingTasks: [], completions: [], ...history });
}

describe('planTaskChanges', () => {
  it('makes a new task due after its lead time', () => {
    expect(planChanges([SUGGESTION]).saved).toMatchObject([{ dueAt: '2027-07-29' }]);
  });

  it('writes nothing for an unchanged task', () => {
    expect(planChanges([SUGGESTION], { pendingTasks: [TASK] })).toEqual({
      withdrawn: [],
      saved: [],
    });
  });

  it('keeps the ID and due date of a task whose reason changes', () => {
    const reasonByUnits = { metric: 'Too shady.', imperial: 'Too shady.' };

    const { saved } = planChanges([{ ...SUGGESTION, reasonByUnits }], { pendingTasks: [TASK] });

    expect(saved).toMatchObject([{ id: 'task', dueAt: '2027-07-01', reasonByUnits }]);
  });

  it('gives a task whose text changes a new due date', () => {
    const { saved } = planChanges([{ ...SUGGESTION, text: 'Replant' }], { pendingTasks: [TASK] });

    expect(saved).toMatchObject([{ id: 'task', dueAt: '2027-07-29', text: 'Replant' }]);
  });

  it('withdraws a task that is no longer suggested', () => {
    expect(planChanges([], { pendingTasks: [TASK] }).withdrawn).toEqual([TASK]);
  });

  it('restores a withdrawn task under its ID with a new due date', () => {
    const { saved } = planChanges([SUGGESTION], { pendingTasks: [{ ...TASK, isWithdrawn: true }] });

    expect(saved).toMatchObject([{ id: 'task', dueAt: '2027-07-29' }]);
  });

  it('gives another topic of the same kind a task of its own', () => {
    const plan = planChanges([{ ...SUGGESTION, topic: 'frost_protection' }], {
      pendingTasks: [TASK],
    });

    expect(plan).toMatchObject({ withdrawn: [{ id: 'task' }], saved: [{ id: undefined }] });
  });

  it.each([
    ['2027-07-12T23:59:00-05:00', 1],
    ['2027-07-13T00:00:00-05:00', 0],
  ])(
    'counts the interval in local dates: a completion at %s gives %i tasks',
    (time, expectedCount) => {
      const { saved } = planChanges([SUGGESTION], {
        completions: [{ topic: 'light', completedAt: new Date(time) }],
      });

      expect(saved).toHaveLength(expectedCount);
    },
  );

  it('does not let a skipped topic suppress another of the same kind', () => {
    const { saved } = planChanges([{ ...SUGGESTION, topic: 'frost_protection' }], {
      completions: [{ topic: 'light', completedAt: new Date('2027-07-15T12:00:00Z') }],
    });

    expect(saved).toMatchObject([{ topic: 'frost_protection' }]);
  });
});
