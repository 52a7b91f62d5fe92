import type { Phase } from '@/lib/types/task';

type PhaseText = {
  title: string;
  afterDeathCaption: string;
  planningAheadCaption: string;
};

export const PHASE_TEXT: Record<Phase, PhaseText> = {
  immediate: {
    title: 'Immediate Actions',
    afterDeathCaption: 'First 24 hours',
    planningAheadCaption: 'For your family’s first day',
  },
  arrangements: {
    title: 'Arrangements',
    afterDeathCaption: 'Days 1–3',
    planningAheadCaption: 'Choices and costs',
  },
  ceremony: {
    title: 'Ceremony Details',
    afterDeathCaption: 'Before the service',
    planningAheadCaption: 'The kind of service',
  },
  admin: {
    title: 'Admin & After Care',
    afterDeathCaption: 'The weeks and months after',
    planningAheadCaption: 'Papers and accounts',
  },
};
