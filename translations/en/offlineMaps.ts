export const offlineMaps = {
  changeFailed: 'The saved map could not be changed. Try again.',
  deleteMessage: 'The map of “{{title}}” will need a connection again.',
  deleteTitle: 'Delete this map?',
  download: 'Download',
  empty: 'No saved maps',
  emptyHint: 'Use the download button on the map or in an operation before you lose signal.',
  hint: 'Areas that show without signal',
  incompleteHint:
    'Parts of this area will be blank without signal. Check your connection and free space, or delete maps you no longer need.',
  loadFailed: 'The saved maps could not be read.',
  mapNotLoaded: 'Wait until the map has loaded.',
  nameLabel: 'Name (optional)',
  save: 'Save map for offline use',
  saveMessage:
    'Saves an area {{span}} across, down to street level. Use Wi-Fi if you can, and keep Kerteriz open until it finishes.',
  startFailed: 'The download could not start. Try again.',
  status: {
    complete: 'Saved · {{megabytes}} MB\n{{time}}',
    downloading: 'Downloading {{percent}}% · {{megabytes}} MB',
    incomplete: 'Stopped at {{percent}}% · {{megabytes}} MB',
  },
  title: 'Offline maps',
  tooLarge:
    'This view is {{span}} across, and the limit is {{limit}}. Zoom in and save it in parts.',
  tooLargeTitle: 'This area is too large',
  unavailable: 'Maps cannot be saved here',
  unavailableHint: 'Saving maps needs the phone app and a server that is set up for Mapbox.',
};
