import type { TextDocument } from '@/models/document';

export const SAFETY_NOTICES = [
  {
    icon: 'book',
    iconColor: 'haunting',
    title: 'Many of these are legends',
    description: 'Cases may be folklore or unverified claims.',
  },
  {
    icon: 'hand-left',
    iconColor: 'odd_history',
    title: 'Stay where you are welcome',
    description: 'Respect private property, posted rules and local laws.',
  },
  {
    icon: 'eye',
    iconColor: 'ghost_lore',
    title: 'Mind your surroundings',
    description: 'Park safely before you read.',
  },
] as const;

export const SAFETY_DOCUMENT: TextDocument = {
  title: 'Disclaimer and safety',
  sections: [
    ...SAFETY_NOTICES,
    {
      title: 'Check before you go',
      description:
        'Places close, hours change and roads wash out. Directions lead to a public access point, but a sign or a locked gate always has the last word. If a case is wrong or unsafe, report it from its page.',
    },
  ],
};
