import type { ComponentType } from 'react';

import { BudgetEditScreen } from '@/screens/expenses/BudgetEditScreen';
import { ExpenseEditScreen } from '@/screens/expenses/ExpenseEditScreen';
import { ExpensesScreen } from '@/screens/expenses/ExpensesScreen';
import { RepaymentEditScreen } from '@/screens/expenses/RepaymentEditScreen';
import { WhoPaidScreen } from '@/screens/expenses/WhoPaidScreen';

import type { StackRoutes } from '../StackRoutes';

export const EXPENSE_ROUTES: StackRoutes = {
  ExpenseEdit: { component: ExpenseEditScreen, isModal: true },
  BudgetEdit: { component: BudgetEditScreen, isModal: true },
  WhoPaid: { component: WhoPaidScreen },
  RepaymentEdit: { component: RepaymentEditScreen, isModal: true },
};

export const EXPENSE_TAB: ComponentType | null = ExpensesScreen;
