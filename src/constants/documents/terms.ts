import type { TextDocument } from '@/models/document';

export const TERMS_DOCUMENT: TextDocument = {
  title: 'Terms of Use',
  sections: [
    {
      title: 'What Lorepike is',
      description:
        'Lorepike is a guide to folklore and unusual history, offered as is. Stories may be legends or unverified claims. Locations, access details and drive times may be wrong or out of date.',
    },
    {
      title: 'You travel at your own risk',
      description:
        'A listing is not permission to enter. You are responsible for obeying the law, respecting private property and judging whether a stop is safe. Don’t use the app while driving.',
    },
    {
      title: 'What you post',
      description:
        'Post only words and photos that are yours to share. You keep your rights, and you let Lorepike store, edit and show what you post. Don’t post private homes, other people’s personal details, harassment, hate or anything unlawful.',
    },
    {
      title: 'Moderation',
      description:
        'Moderators review new cases and reports. They may edit or remove content, and suspend an account from posting. You can report a case or comment, and block its commenter.',
    },
    {
      title: 'Premium',
      description:
        'Where Premium is on sale, your app store bills it and renews it until you cancel there. If it lapses, your trips stay yours to open and drive.',
    },
    {
      title: 'Your account',
      description:
        'You must be at least 13 to have an account. You can delete it at any time from Profile.',
    },
  ],
};
