/** Shown in the app and on the server's public page. A change in substance increments `CONSENT_VERSION`. */
export const PRIVACY_NOTICE = {
  title: 'Privacy notice',
  summary: 'Your diary is yours. Sorrel keeps it in the EU, shows no ads, has no analytics and never sells your data.',
  sections: [
    {
      title: 'What we store',
      text: 'Your e-mail address, your name and the answers you give about your body and goal, and what you log: meals, water, weight, workouts, recipes and group posts. If you subscribe, we also store the purchase reference from Google Play. For a passkey we store its public key, never your fingerprint or face.',
    },
    {
      title: 'Why we store it',
      text: 'Only to run Sorrel for you: to work out your targets, keep your phones in step and show your progress. Most of it is health data, so we process it only with your explicit consent.',
    },
    {
      title: 'Where it is kept',
      text: 'On your phone and on our own servers in the European Union. Meal photos and coach requests are processed there too. A photo is discarded as soon as it has been read, and is never saved.',
    },
    {
      title: 'Who can see it',
      text: 'Members of a group you join see your name, your posts and only the progress you choose to share. They never see your e-mail address or what you weigh. If a member reports a post, we keep a copy to review it. Google handles payments and receives none of your diary.',
    },
    {
      title: 'Health Connect',
      text: 'Sorrel reads and writes weight, workouts and nutrition only when you switch each one on. What it reads is stored like the rest of your diary and used for nothing else.',
    },
    {
      title: 'Your rights',
      text: 'You can correct anything in the app, and export all of your data for free in Settings. Deleting your account withdraws your consent, signs you out at once and removes every record within 30 days. You can also complain to your data protection authority.',
    },
  ],
};
