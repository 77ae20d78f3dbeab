import type { ValueTag } from '../../../api/schema.generated';

export const VALUE_TAG_GROUPS = [
  {
    name: 'faith',
    tags: [
      'praying_together',
      'time_with_quran',
      'islamic_knowledge',
      'mosque_life',
      'hajj_and_umrah',
    ],
  },
  {
    name: 'family',
    tags: [
      'caring_for_parents',
      'own_home',
      'extended_family',
      'big_family',
      'blended_family',
    ],
  },
  {
    name: 'partnership',
    tags: [
      'deciding_together',
      'sharing_housework',
      'traditional_roles',
      'both_careers',
      'open_to_counselling',
    ],
  },
  {
    name: 'money',
    tags: [
      'interest_free_finances',
      'living_simply',
      'simple_nikah',
      'saving_for_future',
      'building_business',
    ],
  },
  {
    name: 'dailyLife',
    tags: [
      'modesty',
      'health_and_fitness',
      'travel',
      'quiet_home',
      'welcoming_guests',
    ],
  },
  {
    name: 'community',
    tags: [
      'giving_regularly',
      'serving_community',
      'lifelong_learning',
      'keeping_heritage',
      'open_to_other_cultures',
    ],
  },
] as const satisfies { name: string; tags: ValueTag[] }[];
