import type { Coordinates } from '@domain/geo';
import type { Role } from '@domain/members';

import { TEAMS, type TeamKey } from './teams';

/** The password of every test login. */
export const DEMO_PASSWORD = 'kerteriz-demo';

export interface DemoAccount {
  email: string;
  fullName: string;
  isPending?: boolean;
  /** Set for a simulated member whose phone receives offers that they never look at. */
  isUnresponsive?: boolean;
  role: Role;
  /** Set for a member who answers offers and drives while no frame is signed in as them. */
  simulation?: { onSceneMinutes: number };
  /** Defaults to the team's station. */
  startPosition?: Coordinates;
  team?: TeamKey;
}

function defineAccount(
  username: string,
  fullName: string,
  details: Partial<DemoAccount>,
): DemoAccount {
  return { email: `${username}@kerteriz.test`, fullName, role: 'field', ...details };
}

export const ACCOUNTS = {
  ayse: defineAccount('ayse', 'Ayşe Yılmaz', { role: 'admin' }),
  // Not simulated: he stands for a phone that has lost its signal, so his unit goes stale.
  burak: defineAccount('burak', 'Burak Tan', {
    startPosition: { lat: 57.6948, lng: 11.9702 },
    team: 'rescue1',
  }),
  cagla: defineAccount('cagla', 'Çağla Öz', {
    simulation: { onSceneMinutes: 25 },
    startPosition: { lat: 57.6995, lng: 11.9722 },
    team: 'engine1',
  }),
  can: defineAccount('can', 'Can Demir', { simulation: { onSceneMinutes: 3 }, team: 'rescue1' }),
  deniz: defineAccount('deniz', 'Deniz Aksoy', { role: 'dispatcher' }),
  ece: defineAccount('ece', 'Ece Doğan', { simulation: { onSceneMinutes: 2 }, team: 'medical' }),
  // Not simulated: her offer waits for whoever tries the demo.
  elif: defineAccount('elif', 'Elif Kaya', { team: 'engine1' }),
  emre: defineAccount('emre', 'Emre Çelik', {
    simulation: { onSceneMinutes: 0.25 },
    team: 'engine2',
  }),
  gokhan: defineAccount('gokhan', 'Gökhan Uçar', {
    simulation: { onSceneMinutes: 45 },
    startPosition: { lat: 57.7045, lng: 11.9632 },
    team: 'rescue1',
  }),
  hakan: defineAccount('hakan', 'Hakan Güneş', {
    simulation: { onSceneMinutes: 2 },
    team: 'engine1',
  }),
  ipek: defineAccount('ipek', 'İpek Şahin', { simulation: { onSceneMinutes: 5 }, team: 'medical' }),
  kemal: defineAccount('kemal', 'Kemal Erdem', { role: 'dispatcher' }),
  mert: defineAccount('mert', 'Mert Işık', {
    simulation: { onSceneMinutes: 25 },
    startPosition: { lat: 57.7012, lng: 11.9692 },
    team: 'rescue1',
  }),
  onur: defineAccount('onur', 'Onur Polat', { isPending: true }),
  ozge: defineAccount('ozge', 'Özge Kurt', { simulation: { onSceneMinutes: 2 }, team: 'engine2' }),
  selin: defineAccount('selin', 'Selin Ay', { simulation: { onSceneMinutes: 2 }, team: 'engine1' }),
  umut: defineAccount('umut', 'Umut Koç', { isUnresponsive: true, team: 'medical' }),
  zeynep: defineAccount('zeynep', 'Zeynep Arslan', {
    simulation: { onSceneMinutes: 0.25 },
    startPosition: { lat: 57.7003, lng: 11.9765 },
    team: 'engine2',
  }),
};

/** A member with no team, such as one who registered by hand, starts at Engine 1's station. */
export function getStartPosition(email: string): Coordinates {
  const account = Object.values(ACCOUNTS).find((candidate) => candidate.email === email);
  return account?.startPosition ?? TEAMS[account?.team ?? 'engine1'].station;
}
