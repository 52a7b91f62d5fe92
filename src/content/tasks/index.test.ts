import { findArticle } from '@/content/articles';
import { listAllTemplates } from '@/lib/tailoring/templateRules';

import { findTaskTemplate, TASK_LIBRARY } from '.';

const TEMPLATES = listAllTemplates(TASK_LIBRARY);

function listActions(template, type) {
  return template.actions.filter((action) => action.type === type);
}

test('holds at least 100 after-death templates', () => {
  expect(TASK_LIBRARY.afterDeath.length).toBeGreaterThanOrEqual(100);
});

test.each(['key', 'title'])('every %s is unique', (field) => {
  expect(new Set(TEMPLATES.map((template) => template[field])).size).toBe(TEMPLATES.length);
});

test.each([
  ['has a title of at most 48 characters', (template) => template.title.length <= 48],
  [
    'says why, how and what to have ready',
    ({ why, how, haveReady }) => why && how && haveReady.length > 0,
  ],
  [
    'has only printable ASCII in its guidance',
    ({ why, how, haveReady, phoneScript }) =>
      /^[ -~]+$/.test([why, how, ...haveReady, phoneScript].join()),
  ],
  [
    'has no straight apostrophe in its title or buttons',
    ({ title, actions }) => ![title, ...actions.map(({ label }) => label)].join().includes("'"),
  ],
  ['has no exclamation mark', (template) => !JSON.stringify(template).includes('!')],
  [
    'has two or three sentences in any phone script',
    ({ phoneScript }) => !phoneScript || [2, 3].includes(phoneScript.match(/[.?]/g).length),
  ],
  [
    'links only to articles that exist',
    (template) => listActions(template, 'article').every(({ articleId }) => findArticle(articleId)),
  ],
  [
    'prints each number that it calls',
    (template) => listActions(template, 'call').every(({ phone }) => template.how.includes(phone)),
  ],
  [
    'is due on the date of death if it is Immediate and dated',
    ({ phase, due }) =>
      phase !== 'immediate' || !due || (due.anchor === 'dateOfDeath' && due.dayOffset === 0),
  ],
  [
    'replaces only a template that exists',
    ({ replaces }) => !replaces || findTaskTemplate(replaces),
  ],
])('every template %s', (_description, isValid) => {
  expect(TEMPLATES.filter((template) => !isValid(template)).map(({ key }) => key)).toEqual([]);
});

test('no planning-ahead template has a due rule or can become Immediate', () => {
  expect(
    TASK_LIBRARY.planningAhead.filter((template) => template.due || template.immediateWhen),
  ).toEqual([]);
});

test.each(['make-first-call', 'ahead-name-agent'])('findTaskTemplate finds "%s"', (key) => {
  expect(findTaskTemplate(key).key).toBe(key);
});

test.each([null, 'unknown'])('findTaskTemplate returns null for %s', (key) => {
  expect(findTaskTemplate(key)).toBeNull();
});
