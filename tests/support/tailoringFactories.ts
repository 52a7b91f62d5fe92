import { randomUUID } from 'node:crypto';

import { TODAY } from './createTestPlatform';
import { createPlan } from './factories';

export function createTemplate(key, overrides = {}) {
  return {
    key,
    title: key,
    phase: 'immediate',
    why: '',
    how: '',
    haveReady: [],
    actions: [],
    ...overrides,
  };
}

export function createLibrary(afterDeath, planningAhead = []) {
  return { afterDeath, planningAhead };
}

/** `now` is late on `TODAY`, when the UTC date is already the next day in western time zones. */
export function createTailoringInput(library, overrides = {}) {
  return {
    library,
    plan: createPlan(),
    answers: {},
    tasks: [],
    deletedTemplateKeys: new Set(),
    now: new Date(`${TODAY}T23:30`).toISOString(),
    generateId: () => randomUUID(),
    ...overrides,
  };
}
