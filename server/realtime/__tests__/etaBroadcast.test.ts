import { EtaBroadcast } from '../etaBroadcast';

function buildEtaChange(org_id) {
  const previous = { eta_seconds: 90, id: 'member', org_id, seq: 1 };
  return { name: 'units', previous, row: { ...previous, eta_seconds: 60, seq: 2 } };
}

test("one organization's burst of ETAs defers none of another's", () => {
  const io = { to: () => ({ emit: () => undefined }) };
  const broadcast = new EtaBroadcast(io, { now: () => 0 });
  const orgIds = [...Array(11).fill('busy'), 'quiet'];
  const deferredOrgIds = orgIds.filter((orgId) => broadcast.tryDeferChange(buildEtaChange(orgId)));
  expect(deferredOrgIds).toEqual(['busy']);
});
