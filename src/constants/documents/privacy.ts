import type { TextDocument } from '@/models/document';

export const PRIVACY_DOCUMENT: TextDocument = {
  title: 'Privacy Policy',
  sections: [
    {
      title: 'In short',
      description:
        'Lorepike has no ads, no analytics and no tracking, and it sells no data. You can browse without an account.',
    },
    {
      title: 'Your location',
      description:
        'The app reads your location only while it is open. To search, list nearby cases, download an area or plan a route, it sends your search text, a position or the map area to our server, which answers and does not log it. We store where you stood when you marked a case Found, and the start and end of each trip, which can be your position: Surprise Me starts there unless you choose a place. No other user sees these.',
    },
    {
      title: 'Your account',
      description:
        'We store your email address to send sign-in codes, along with your display name, saved and Found cases, trips, comments, submitted cases and their photos, achievements, reports, blocks, and when each of your sign-ins was last used. For Premium we store the subscription’s ID and end date, and no payment details. Moderators’ decisions are recorded. To limit abuse, we count sign-in requests for each email address and IP address, for about a day at most.',
    },
    {
      title: 'What others see',
      description:
        'Your display name appears on your comments and approved cases, with the points that you placed on the map. Moderators also see your cases before approval, and your reports without your name. Your email address is never shown. Photos are stripped of location and camera data before they are stored.',
    },
    {
      title: 'Other services',
      description:
        'Map images come from Mapbox, which sees your IP address and the area you view. Its telemetry is turned off. Sign-in codes pass through our mail provider. Directions hands the access point to your maps app, and Listen hands the story to your phone’s speech service.',
    },
    {
      title: 'Deleting your data',
      description:
        'Signing out removes your data from this phone, including drafts and downloaded trips. Downloaded areas, settings and the last place that you searched for stay. Deleting your account, from Profile, also removes your data from our server. Your approved cases and their photos stay, credited to “former member”.',
    },
  ],
};
