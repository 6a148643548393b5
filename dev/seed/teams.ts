export const TEAMS = {
  engine1: { color: '#E2560B', name: 'Engine 1', station: { lat: 57.6935, lng: 11.956 } },
  engine2: { color: '#149644', name: 'Engine 2', station: { lat: 57.7035, lng: 11.9855 } },
  medical: { color: '#0093AD', name: 'Medical', station: { lat: 57.6905, lng: 11.9735 } },
  rescue1: { color: '#A352F5', name: 'Rescue 1', station: { lat: 57.6995, lng: 11.9495 } },
};

export type TeamKey = keyof typeof TEAMS;
