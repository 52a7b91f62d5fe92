import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const FIRST_DAY_PLANNING_TASKS: TaskTemplate[] = [
  {
    key: 'ahead-list-first-calls',
    title: 'Write down whom to call first',
    phase: 'immediate',
    why: 'On the first day, a short list saves your family from searching and guessing.',
    how: 'List your doctor, the people who should hear first, and any funeral home or faith leader you prefer. Keep a copy where it is easy to find.',
    haveReady: ['Names and phone numbers'],
    actions: [
      { type: 'section', label: 'Open wishes', section: 'Wishes' },
      { type: 'article', label: 'Read about planning ahead', articleId: 'planning-ahead' },
    ],
  },
  {
    key: 'ahead-record-donor-wishes',
    title: 'Record your choice about organ donation',
    phase: 'immediate',
    why: 'Families are asked about donation within hours. It is much easier to answer when they already know.',
    how: "If you want to donate, sign up with your state's registry or when you renew your license. Whichever you choose, tell your family.",
    haveReady: ["Your driver's license or state ID"],
    actions: [
      { type: 'article', label: 'Read about donation', articleId: 'organ-and-body-donation' },
    ],
  },
  {
    key: 'ahead-leave-home-instructions',
    title: 'Leave notes about your home and pets',
    phase: 'immediate',
    why: 'Someone will need to get in, lock up and look after any animals.',
    how: 'Give a spare key to a person you trust. Write down what needs daily care, and ask who would take in a pet.',
    haveReady: ['A spare key', "The vet's name, if you have pets"],
    actions: [],
  },
];
