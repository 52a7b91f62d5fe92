import { screen } from '@testing-library/react-native';
import { TODAY } from '@tests/support/createTestPlatform';
import {
  answerQuestion,
  completeFirstRun,
  readTemplateTasks,
  saveAnswers,
} from '@tests/support/planActions';
import { pressControl } from '@tests/support/userActions';

async function planJewishBurial({ dateOfDeath = TODAY, expeditedFuneralAnswer = 'Yes' } = {}) {
  const context = await completeFirstRun(dateOfDeath);
  await pressControl('Answer questions');
  await answerQuestion(/burial or a cremation/, 'Burial');
  await answerQuestion(/faith or tradition/, 'Jewish');
  await answerQuestion(/within a day or two/, expeditedFuneralAnswer);
  await saveAnswers(context);
  return readTemplateTasks(context);
}

test('the permit, the clergy and the grave are Immediate', async () => {
  expect(await planJewishBurial()).toMatchObject({
    'get-burial-permit': { phase: 'immediate' },
    'call-clergy': { phase: 'immediate' },
    'arrange-grave': { phase: 'immediate' },
  });
});

test('embalming and a viewing are not suggested', async () => {
  const tasks = await planJewishBurial();

  expect(tasks).not.toHaveProperty('decide-embalming');
  expect(tasks).not.toHaveProperty('plan-viewing');
});

test('a faith alone does not expedite the burial', async () => {
  const tasks = await planJewishBurial({ expeditedFuneralAnswer: 'No' });

  expect(tasks['arrange-grave'].phase).toBe('arrangements');
});

test('answering a day after the death makes nothing overdue', async () => {
  await planJewishBurial({ dateOfDeath: '2027-01-06' });

  expect(screen.getByLabelText(/^Next step/)).not.toHaveTextContent(/Overdue/);
});
