export const organization = {
  hint: 'Invitations, home view and time zone',
  homeView: {
    hint: 'Move and zoom the map to your area. Everyone’s map opens here when nothing is under way.',
    noMap: 'Set the home view on a device that shows the map.',
    save: 'Use this view',
    summary: 'Shown when nothing is under way',
    title: 'Home view',
    unset: 'Not set yet',
  },
  invite: {
    copied: 'The invite link was copied.',
    copy: 'Copy invite link',
    failed: 'That did not work. Select the link and copy it yourself.',
    hint: 'People register with this code or link. You still approve each request.',
    message:
      'Join {{name}} on Kerteriz. Organization code: {{code}}\n\nIn the app: {{appLink}}\nIn a browser: {{webLink}}',
    share: 'Share invitation',
  },
  name: 'Organization name',
  rotation: {
    action: 'Replace code',
    done: 'The code was replaced.',
    message:
      'The current code and its invite links stop working. Members and pending requests are not affected.',
    title: 'Replace the code?',
  },
  saved: 'The change was saved.',
  timeZone: {
    noMatches: 'No time zone found',
    noMatchesHint: 'Try the nearest large city.',
    search: 'Search for a city',
    title: 'Time zone',
  },
  title: 'Organization',
};
