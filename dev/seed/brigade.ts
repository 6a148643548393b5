import { randomUUID } from 'node:crypto';

import type { MemberPatch } from '@domain/members';
import type { TeamInput } from '@domain/teams';
import { createApiClient, type ApiClient } from '@/data/apiClient';
import { postLogin, postRegistration } from '@/data/services/auth';
import type { RunningServer } from '@server/app';
import { updateRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';
import { hashPassword } from '@server/features/auth/passwords';
import { createOrganization } from '@server/features/organizations/createOrganization';

import { ACCOUNTS, DEMO_PASSWORD, type DemoAccount } from './accounts';
import type { SeedSession } from './seedContext';
import { TEAMS } from './teams';

const ADMIN = ACCOUNTS.ayse;

interface Brigade {
  id: string;
  joinCode: string;
  sessions: Map<DemoAccount, SeedSession>;
}

/** Creates the organization and its teams. Members register, and the admin approves them. */
export async function seedBrigade(server: RunningServer): Promise<Brigade> {
  const { id, joinCode } = await seedOrganization(server);
  const anonymousApi = createApiClient(server.url);
  const adminGrant = await postLogin(anonymousApi, { email: ADMIN.email, password: DEMO_PASSWORD });
  const adminApi = createApiClient(server.url, adminGrant.token);
  const sessions = new Map([[ADMIN, { api: adminApi, memberId: adminGrant.member.id }]]);
  const teamIds = await seedTeams(adminApi);

  const seedMember = async (account: DemoAccount): Promise<void> => {
    const { member, token } = await postRegistration(anonymousApi, {
      email: account.email,
      full_name: account.fullName,
      organization_code: joinCode,
      password: DEMO_PASSWORD,
    });
    sessions.set(account, { api: createApiClient(server.url, token), memberId: member.id });
    if (!account.isPending) {
      const team_id = account.team && teamIds.get(account.team);
      const data: MemberPatch = { role: account.role, status: 'active', team_id };
      await adminApi.sendRequest({ data, method: 'patch', url: `/members/${member.id}` });
    }
  };
  const applicants = Object.values(ACCOUNTS).filter((account) => account !== ADMIN);
  await Promise.all(applicants.map((account) => seedMember(account)));
  return { id, joinCode, sessions };
}

// An operator creates organizations, so this step has no public route.
async function seedOrganization({ services }: RunningServer): Promise<Omit<Brigade, 'sessions'>> {
  const { organization } = await createOrganization(services, 'Harbour Fire Brigade', {
    email: ADMIN.email,
    full_name: ADMIN.fullName,
    passwordHash: await hashPassword(DEMO_PASSWORD),
  });
  const { id, join_code } = organization;
  if (join_code === null) {
    throw new Error(`Organization ${id} has no join_code`);
  }
  await writeAsSystem(services, id, (context) =>
    updateRow(context, 'organizations', id, {
      home_lat: 57.6985,
      home_lng: 11.967,
      home_zoom: 14,
      time_zone: 'Europe/Stockholm',
    }),
  );
  return { id, joinCode: join_code };
}

async function seedTeams(adminApi: ApiClient): Promise<Map<string, string>> {
  const teamIds = new Map<string, string>();
  for (const [key, { color, name, station }] of Object.entries(TEAMS)) {
    const id = randomUUID();
    const data: TeamInput = { color, id, name, station_lat: station.lat, station_lng: station.lng };
    await adminApi.sendRequest({ data, method: 'post', url: '/teams' });
    teamIds.set(key, id);
  }
  return teamIds;
}
