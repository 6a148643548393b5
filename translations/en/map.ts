export const map = {
  bearing: '{{distance}} {{direction}} ({{degrees}}°)',
  bearingsFromOwnPosition: 'Distances and bearings are from your last position.',
  bearingsFromTarget: 'Distances and bearings are from “{{title}}”.',
  chooseItem: 'At this spot',
  commandMap: 'Command map',
  compass: {
    e: 'east',
    n: 'north',
    ne: 'northeast',
    nw: 'northwest',
    s: 'south',
    se: 'southeast',
    sw: 'southwest',
    w: 'west',
  },
  miniMap: 'Map of the target',
  navigate: 'Navigate',
  newOperation: 'New operation',
  newTask: 'New task',
  noOpenOperations: 'No open operations',
  operations: 'Operations',
  noMapsApp: 'No maps app could be opened on this phone.',
  operationsButton: 'Operations: {{operationCount}} open',
  picker: {
    coordinates: 'Coordinates',
    errors: {
      ambiguous_comma:
        'The comma could be a decimal mark or a separator. Put a space between latitude and longitude.',
      ambiguous_marker: 'Several markers have this name. Choose one below.',
      band_mismatch:
        'The northing is outside this latitude band. The letter after the zone is the band (S or T in Türkiye), not the hemisphere.',
      conflicting_directions: 'Give one of N or S and one of E or W, without a minus sign.',
      incomplete_marker: 'Choose a marker below, or type its whole name.',
      invalid_format:
        'No such point or marker. Enter latitude, then longitude, like 41.0082, 28.9784.',
      invalid_grid:
        'This grid reference does not exist. Check the zone, the letters and the digits.',
      invalid_minutes: 'Minutes and seconds must be under 60.',
      link_without_point:
        'No coordinates could be read from this link. Open it and copy the place’s coordinates.',
      missing_band: 'Add the band letter after the UTM zone, like 35T 666370 4541552.',
      out_of_range: 'Latitude runs from -90 to 90, and longitude from -180 to 180.',
      short_link: 'A short link holds no coordinates. Open it, then copy the full address.',
      uneven_digits:
        'MGRS needs two equally long groups of 2 to 5 digits, like 35T PF 66370 41552.',
    },
    farAway: 'This point is {{distance}} from your organization’s area.',
    hint: 'Choose on the map, or enter degrees, UTM, MGRS, a map link or a marker’s name.',
    looksSwapped: '{{distance}} from your area. Latitude and longitude look swapped.',
    readAs: 'Read as {{point}}',
    swap: 'Swap',
    map: 'Map for choosing the target',
    typeInstead: 'Type the coordinates below.',
  },
  recenter: 'Re-center the map',
  targetKind: { operation: 'Operation', task: 'Task' },
  unavailable: 'The map cannot be shown on this device.',
};
