export const PRIVACY_SUMMARY =
  'Your journal stays on this phone unless you turn on cloud backup. It is never shared and never sold. The app has no adverts, no analytics and no tracking.';

/** Must stay true of the app and the server: update it with any change to what they store or send. */
export const PRIVACY_SECTIONS = [
  {
    title: 'On this phone',
    paragraphs: [
      'Your hens, entries, coop history and photos are kept in the app’s own storage. With backup off, the app sends nothing, unless you ask it to sign in or to delete your backup. The guide’s notes are written on the phone.',
      'The journal is left out of your phone’s own backups, so it does not move to a new phone by itself.',
    ],
  },
  {
    title: 'Photos and PDFs',
    paragraphs: [
      'The camera and your library are used only when you add a photo. The app keeps a smaller copy, without the location and other details that a camera stores in the picture.',
      'A PDF is made on the phone and goes only where you send it. The app clears its own copy the next time it starts.',
    ],
  },
  {
    title: 'If you turn on backup',
    paragraphs: [
      'The backup server keeps your e-mail address and a copy of your journal and photos. They are used only to sign you in and to bring the journal to your phones.',
      'They travel over an encrypted connection. The backup is not end-to-end encrypted, so whoever runs the server is able to read it. Anyone who can read your e-mail can sign in as you.',
    ],
  },
  {
    title: 'Signing in',
    paragraphs: [
      'Your address goes to the mail service that delivers your code. The code works once, for 10 minutes. An account is made only when you enter it.',
      'To limit guessing, the server notes the time of each request for a code and each wrong code, and deletes these notes after about a day. They hold your e-mail address and, for a request, your internet address, both in scrambled form only.',
      'As with any website, the server’s access logs may show your internet address and when you connected. They hold no e-mail address, code or journal entry.',
    ],
  },
  {
    title: 'Deleting',
    paragraphs: [
      'What you delete leaves your backup the next time this phone backs up. A marker stays, saying what kind of record it was and when it was deleted, so that your other phones delete it too.',
      'Turning backup off, signing out or removing the app leaves the backup as it is.',
      'Delete all data, in Settings, empties this phone. If you are signed in, it also deletes your account, your backup and the sign-in notes. Your other phones keep their own copies, and any safety copy of the server made earlier holds your data until that copy is discarded.',
    ],
  },
] as const;
