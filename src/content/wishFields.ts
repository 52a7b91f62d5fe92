import type { WishField, WishGroup } from '@/lib/wishes/wishTypes';

function createTextField(key: string, label: string, hint: string): WishField {
  return { type: 'text', key, label, hint };
}

/** No label says "you" or "they", so each fits both planning ahead and a plan after a death. */
export const WISH_GROUPS: WishGroup[] = [
  {
    title: 'First decisions',
    fields: [
      {
        type: 'choice',
        key: 'disposition',
        label: 'Burial or cremation',
        options: [
          { value: 'burial', label: 'Burial' },
          { value: 'cremation', label: 'Cremation' },
          { value: 'donation', label: 'Body donation' },
          { value: 'no_preference', label: 'No preference' },
        ],
      },
      createTextField('resting_place', 'Resting place', 'A cemetery, or a place for ashes'),
      createTextField('funeral_home', 'Preferred funeral home', 'Name and town'),
      createTextField('decision_maker', 'Who decides', 'Name and phone number'),
    ],
    footer:
      'A name written here does not give anyone the legal right to decide. Ask a funeral home what your state requires.',
  },
  {
    title: 'The service',
    fields: [
      {
        type: 'choice',
        key: 'service_kind',
        label: 'Kind of service',
        options: [
          { value: 'funeral', label: 'Funeral' },
          { value: 'memorial', label: 'Memorial service' },
          { value: 'graveside', label: 'At the graveside' },
          { value: 'gathering', label: 'Informal gathering' },
          { value: 'none', label: 'No service' },
        ],
      },
      { type: 'service_date', key: 'service_date', label: 'Service date' },
      createTextField('service_place', 'Place and time', 'A chapel, a home, a park'),
      createTextField('customs', 'Faith and customs', 'What to include or leave out'),
      createTextField('speakers', 'Who leads or speaks', 'Clergy, family or friends'),
      createTextField('music', 'Music', 'Songs or hymns'),
      createTextField('readings', 'Readings', 'Poems, prayers or passages'),
      createTextField('other_wishes', 'Other wishes', 'Clothing, flowers, donations'),
    ],
    footer: 'The body is present at a funeral. A memorial service is held without it, at any time.',
  },
  {
    title: 'People and papers',
    fields: [
      createTextField('people_to_tell', 'People to tell', 'Names and phone numbers'),
      createTextField('prepaid_contract', 'Prepaid contract or plot', 'Company and what it covers'),
      createTextField('original_papers', 'Where the original papers are', 'Will, insurance, deeds'),
    ],
  },
  {
    title: 'Facts for the death certificate',
    fields: [
      createTextField('legal_name', 'Full legal name', 'First, middle and last'),
      createTextField('other_names', 'Earlier names', 'Such as a maiden name'),
      createTextField('birth_date', 'Date of birth', 'Such as March 4, 1948'),
      createTextField('birthplace', 'Place of birth', 'City, and state or country'),
      createTextField('home_address', 'Home address', 'Include the county'),
      {
        type: 'choice',
        key: 'marital_status',
        label: 'Marital status',
        options: [
          { value: 'married', label: 'Married' },
          { value: 'separated', label: 'Separated' },
          { value: 'widowed', label: 'Widowed' },
          { value: 'divorced', label: 'Divorced' },
          { value: 'never_married', label: 'Never married' },
        ],
      },
      createTextField('spouse_name', 'Spouse’s name', 'As it was before marriage'),
      createTextField('parent_names', 'Parents’ names', 'As they were before marriage'),
      createTextField('occupation', 'Usual occupation', 'Main job and kind of business'),
      createTextField('education', 'Education', 'Highest grade or degree'),
      createTextField('race_and_origin', 'Race and origin', 'Include any Hispanic origin'),
      createTextField('military_service', 'Military service', 'Branch and years, or none'),
    ],
    footer:
      'A funeral home asks for these. Leave a blank rather than guess. Give them the Social Security number directly.',
  },
];
