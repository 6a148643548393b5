export const mapAttribution = {
  improveMap: 'Improve this map',
  openStreetMap: '© OpenStreetMap contributors',
  title: 'Map credits',
};
