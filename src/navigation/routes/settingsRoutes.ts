import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PlanCreateScreen } from '@/screens/plans/PlanCreateScreen';
import { PlanEditScreen } from '@/screens/plans/PlanEditScreen';
import { PlansScreen } from '@/screens/plans/PlansScreen';
import { RecordDeathScreen } from '@/screens/plans/RecordDeathScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TailoringQuestionsScreen } from '@/screens/tailoring/TailoringQuestionsScreen';

import type { StackRoutes } from '../StackRoutes';

export const SETTINGS_ROUTES: StackRoutes = {
  Settings: { component: SettingsScreen },
  PlanEdit: { component: PlanEditScreen, isModal: true },
  RecordDeath: { component: RecordDeathScreen, isModal: true },
  People: { component: PeopleScreen },
  Plans: { component: PlansScreen },
  PlanCreate: { component: PlanCreateScreen, isModal: true },
  TailoringQuestions: { component: TailoringQuestionsScreen, isModal: true },
};
