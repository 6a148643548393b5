export const suggestions = {
  empty: 'Nobody on duty has a live position or a team station. Choose people from the list.',
  fromLivePosition: '{{eta}} · live, {{age}}',
  fromStalePosition: '{{eta}} · last position {{age}}',
  fromStation: '{{eta}} · from station',
  loading: 'Finding the nearest units…',
  needsTarget: 'Choose the target to see who is nearest.',
  title: 'Nearest units',
  unavailable: 'Suggestions need a connection to the server. You can still choose people.',
};
