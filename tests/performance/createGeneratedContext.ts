import { generatePlan } from '@dev/sampleData/generated/generatePlan';
import { createTestContext } from '@tests/support/createTestContext';

/** Returns a test context whose plan is `scale` times the usual size. */
export async function createGeneratedContext(scale) {
  const context = await createTestContext({ plans: [] });
  generatePlan(context, { scale, seed: 1 });
  return context;
}
