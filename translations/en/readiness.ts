export const readiness = {
  allow: 'Allow',
  browserInstruction:
    'Allow it in the site settings beside the browser’s address bar, then reload the page.',
  checks: {
    backgroundLocation: {
      consequence:
        'Without it, your position stops updating when you lock the phone or switch apps.',
      instruction: 'Set the app’s location permission to “Always” or “Allow all the time”.',
      title: 'Background location',
    },
    battery: {
      consequence:
        'While it is on for Kerteriz, Android can cut the connection of an idle phone, so calls ring late or not at all.',
      instruction: 'Find Kerteriz among all apps and choose “Don’t optimize” or “Unrestricted”.',
      title: 'Battery optimization',
    },
    clock: {
      consequence:
        'If it is wrong, times in Kerteriz differ from your device’s, and the secure connection can fail.',
      instruction: 'Turn on automatic date and time in the device’s settings.',
      title: 'Clock',
    },
    connection: {
      consequence: 'Without it, no call reaches you, and what you send waits on this device.',
      instruction: 'Check Wi-Fi and mobile data. If other apps are online, tell your admin.',
      title: 'Server connection',
    },
    location: {
      consequence: 'Without it, dispatchers cannot see where you are or when you will arrive.',
      instruction: 'Allow location in the app’s permissions.',
      title: 'Location',
    },
    notifications: {
      consequence:
        'Without them, you miss tasks, alerts and messages while Kerteriz is off screen.',
      instruction: 'Turn on notifications for Kerteriz, with sound.',
      title: 'Notifications',
    },
    preciseLocation: {
      consequence: 'An approximate position is too rough to find you by, so none is shared.',
      instruction: 'Turn on precise location in the app’s location permission.',
      title: 'Precise location',
    },
  },
  disclosure: {
    accept: 'Continue',
    audience: 'Only your organization sees it. It is never sold or used for advertising.',
    choice: 'When your phone asks, choose precise location, and then allow it all the time.',
    decline: 'Not now',
    duration:
      'Sharing starts when you accept an operation or task, and stops when that ends. You can turn it off in Settings at any time.',
    purpose:
      'Kerteriz collects your precise location to show you on the command map and estimate your arrival, even when the app is closed or not in use.',
    title: 'Sharing your location',
  },
  limits: {
    android:
      'On Android, open Kerteriz again after the phone restarts or the app is force-stopped.',
    browser: 'A browser rings only while Kerteriz is open in a tab.',
    ios: 'An iPhone rings only while Kerteriz is on screen or sharing your position.',
    reason:
      'Calls come straight from your organization’s server, not through Apple or Google. Keep your radio or pager with you.',
    title: 'When Kerteriz cannot ring',
  },
  settingsUnavailable: 'Could not open that page. Open your phone’s settings yourself.',
  status: { failed: 'Not ready', passed: 'Ready', unknown: 'Unknown' },
  summary: {
    failed_one: '{{count}} check needs attention',
    failed_other: '{{count}} checks need attention',
    passed: 'This device passes every check',
    unknown: 'Checking this device',
  },
  testPage: {
    delay: 'Wait {{seconds}} seconds',
    delayHint: 'Gives you time to lock the screen',
    hint: 'The server rings this device as it does for a new task. Nobody else is told.',
    muted:
      'You have turned off notifications for new tasks and operations in Settings, so the test will not ring.',
    scheduled: 'Lock the screen now. The test page goes out in {{seconds}} seconds.',
    send: 'Send a test page',
    title: 'Hear it ring',
  },
  title: 'Readiness check',
};
