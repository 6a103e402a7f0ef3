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
        'The app reads your location only while it is open. To list nearby cases or plan a route, it sends a position or the map area to our server, which answers and does not log it. We store a position in two cases: where you stood when you marked a case Found, and the start or end of a trip that you set to your position. No other user sees either.',
    },
    {
      title: 'Your account',
      description:
        'We store your email address to send sign-in codes, along with your display name, saved and Found cases, trips, achievements, reports, blocks and Premium status. To limit abuse, we briefly count sign-in requests for each email address and IP address.',
    },
    {
      title: 'What others see',
      description:
        'Your display name appears on your comments and approved cases. Your email address is never shown. Photos are stripped of location and camera data before they are stored.',
    },
    {
      title: 'Other services',
      description:
        'Map images come from Mapbox, which sees your IP address and the area you view. Its telemetry is turned off. Sign-in codes pass through our mail provider. Directions hands the access point to your maps app.',
    },
    {
      title: 'Deleting your data',
      description:
        'Signing out removes your data from this phone. Deleting your account, from Profile, also removes it from our server. Your approved cases stay, credited to “former member”.',
    },
  ],
};
