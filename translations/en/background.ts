export const background = {
  alarmChannelName: 'Critical alerts and alarms',
  answerNotSaved: 'Your answer was not saved. Open the app and answer again.',
  channelName: 'Sharing and connection status',
  connection: {
    connecting: 'Connecting',
    offline: 'No connection: call-outs cannot reach you',
    online: 'You are reachable',
  },
  notSharing: 'This device is not sharing your position.',
  recordingOffline: 'Recording your position, to send when you are back online.',
  sharing: 'Sharing your position with your organization.',
  stayReachable: 'Stay reachable',
  stayReachableOff: 'Call-outs ring only while the app is on screen or sharing your position.',
  stayReachableOn: 'Call-outs ring while the app is off screen. This does not use your location.',
  stopSharing: 'Stop sharing',
};
