export const sharing = {
  active: 'Sharing your position for {{titles}}',
  allow: 'Allow location',
  blockedByBrowser:
    'Your position cannot be shared. Allow location in the site settings beside the browser’s address bar.',
  foregroundOnly:
    'Sharing pauses when the app is off screen. Allow location all the time to keep it on.',
  gps: {
    inaccurate: 'Weak GPS signal. Your position is not being updated.',
    searching: 'Searching for GPS to share your position',
    storage_full:
      'Your position cannot be recorded because the device’s storage is full. Free up some space.',
    unavailable: 'No GPS. Check that location is turned on for this device.',
  },
  openSettings: 'Open settings',
  otherDevice: 'This device is not the one sharing your position.',
  permissionMissing: 'Your position cannot be shared without location permission.',
  recordingOffline: 'Recording your position for {{titles}}, to send when you are back online',
  shareFromThisDevice: 'Share from this device',
  switchedOff: 'Location sharing is off',
  turnOn: 'Turn on',
};
