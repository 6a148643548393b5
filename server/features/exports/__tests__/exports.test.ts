import { rm } from 'node:fs/promises';
import { XMLParser } from 'fast-xml-parser';
import { parse as parseCsv } from 'papaparse';

import { FIX_RETENTION_MS } from '@domain/fixes';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '@domain/time';
import { readAsMember } from '@server/core/transactions';
import { getPhotoDirectory } from '@server/dataDirectory';
import { getSuccessBody } from '@test/support/apiClient';
import { downloadExport, extractPdfText } from '@test/support/exports';
import { createJpeg, createReport, uploadPhoto } from '@test/support/reports';
import { buildFix, createAcceptedTask, openOperation, uploadFix } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

import { readExportJob } from '../readExportJob';
import { renderExport } from '../renderExport';

const TASK_TITLE = 'Çatıyı soğut; İĞŞÖÜ';

const server = setUpServer();
let organization, admin, member, operation, engagement, task;

beforeEach(async () => {
  organization = await server.createOrganization();
  admin = organization.admin;
  getSuccessBody(await admin.patch('/organization', { time_zone: 'Europe/Istanbul' }));
  member = await organization.addMember({ full_name: 'Işıl <Çağ> & Şen' });
  operation = await openOperation(admin, { title: '../Depo "yangını" 🔥' });
  ({ engagement, task } = await createAcceptedTask(admin, member, {
    operation_id: operation.id,
    title: TASK_TITLE,
  }));
});

async function downloadBytes(query) {
  const { bytes, status } = await downloadExport(server, admin, operation, query);
  expect(status).toBe(200);
  return bytes;
}

/** Renders in this thread, because a worker takes seconds to compile its sources. */
async function renderText(query) {
  const runRead = (work) => readAsMember(server.services, admin, work);
  const file = await renderExport(await readExportJob(runRead, operation.id, query));
  return Buffer.from(await file.arrayBuffer()).toString();
}

async function downloadPdfText(locale) {
  return extractPdfText(await downloadBytes({ format: 'pdf', locale }));
}

/** For each member, the latitudes of each segment. */
async function renderTrackLatitudes() {
  const { features } = JSON.parse(await renderText({ format: 'geojson' }));
  return features.map(({ geometry }) =>
    geometry.coordinates.map((line) => line.map(([, lat]) => lat)),
  );
}

async function recordLatitudes(latitudes, fixEngagement = engagement) {
  for (const lat of latitudes) {
    server.clock.advanceTime(MINUTE_MS);
    await uploadFix(server, member, fixEngagement, { lat });
  }
  server.clock.advanceTime(MINUTE_MS);
}

async function createPhotoReport() {
  const photo = getSuccessBody(await uploadPhoto(server, member, await createJpeg()));
  await createReport(member, { operation_id: operation.id, photo_ids: [photo.id] });
}

test('an unknown format is refused', async () => {
  const reply = await admin.get(`/operations/${operation.id}/export?format=xlsx`);
  expect(reply).toMatchObject({ body: { error: { field: 'format' } }, status: 400 });
});

test('the file name holds only the letters and digits of the title', async () => {
  const { headers } = await downloadExport(server, admin, operation, { format: 'csv' });
  expect(decodeURIComponent(headers.get('Content-Disposition'))).toMatch(
    /^attachment;.*UTF-8''[\d-]{11}Depo-yangını\.csv$/,
  );
});

describe('CSV', () => {
  test('starts with a byte-order mark and the header in the requested language', async () => {
    expect(await renderText({ format: 'csv', locale: 'tr' })).toMatch(
      /^\uFEFFZaman;Saat dilimi;Personel;Görev;Olay\r\n/,
    );
  });

  test("gives each entry's task title and its time in the organization's zone", async () => {
    const localTimestamp = toTimestamp(Date.parse(task.created_at) + 3 * HOUR_MS);
    expect(parseCsv(await renderText({ format: 'csv' }), { delimiter: ',' }).data).toContainEqual([
      localTimestamp.slice(0, 19).replace('T', ' '),
      'UTC+03:00',
      member.full_name,
      TASK_TITLE,
      expect.stringContaining('offered'),
    ]);
  });
});

describe('tracks', () => {
  test('are split where sharing was paused', async () => {
    await recordLatitudes([1, 2]);
    await member.patch('/me', { sharing_enabled: false });
    await member.patch('/me', { sharing_enabled: true });
    await recordLatitudes([3, 4]);
    expect(await renderTrackLatitudes()).toEqual([
      [
        [1, 2],
        [3, 4],
      ],
    ]);
  });

  test('are split between consecutive engagements', async () => {
    await recordLatitudes([1, 2]);
    await member.post(`/tasks/${task.id}/status`, { status: 'completed' });
    const second = await createAcceptedTask(admin, member, { operation_id: operation.id });
    await recordLatitudes([3, 4], second.engagement);
    expect(await renderTrackLatitudes()).toEqual([
      [
        [1, 2],
        [3, 4],
      ],
    ]);
  });

  test('continue across overlapping engagements', async () => {
    const second = await createAcceptedTask(admin, member, { operation_id: operation.id });
    await recordLatitudes([1]);
    await member.post(`/tasks/${task.id}/status`, { status: 'completed' });
    await recordLatitudes([2], second.engagement);
    expect(await renderTrackLatitudes()).toEqual([[[1, 2]]]);
  });

  test('repeat a single fix, so that its GeoJSON line is valid', async () => {
    await recordLatitudes([1]);
    expect(await renderTrackLatitudes()).toEqual([[[1, 1]]]);
  });

  test('hold every fix of several pages', async () => {
    const latitudes = Array.from({ length: 800 }, (_, index) => index / 100);
    const startMs = server.clock.now() + 1;
    server.clock.advanceTime(HOUR_MS);
    const fixes = latitudes.map((lat, index) =>
      buildFix(server, engagement, { lat, recorded_at: toTimestamp(startMs + index) }),
    );
    await member.post('/fixes', { fixes });
    expect(await renderTrackLatitudes()).toEqual([[latitudes]]);
  });

  test('are empty once the retention period has passed', async () => {
    await recordLatitudes([1, 2]);
    await admin.post(`/operations/${operation.id}/close`);
    server.clock.advanceTime(FIX_RETENTION_MS + MINUTE_MS);
    admin = await server.signInMember(admin);
    expect(await renderTrackLatitudes()).toEqual([]);
  });

  test('in GPX have escaped names, and coordinates that its schema allows', async () => {
    const time = server.clock.getTimestamp();
    await uploadFix(server, member, engagement, { lat: 1e-7, lng: 180, recorded_at: time });
    const parser = new XMLParser({ attributeNamePrefix: '', ignoreAttributes: false });
    expect(parser.parse(await renderText({ format: 'gpx' })).gpx.trk).toEqual({
      name: member.full_name,
      trkseg: { trkpt: { lat: '0.0000001', lon: '-180.0000000', time } },
    });
  });
});

describe('PDF', () => {
  test('keeps Turkish letters', async () => {
    const text = await downloadPdfText('tr');
    expect(text).toContain('Olay akışı');
    expect(text).toContain(TASK_TITLE);
  });

  test("gives a unit's turnout, travel and on-scene times", async () => {
    server.clock.advanceTime(HOUR_MS);
    for (const [status, minutes] of [
      ['en_route', 2],
      ['on_scene', 9],
      ['completed', 50],
    ] as const) {
      const updated_at = toTimestamp(Date.parse(task.created_at) + minutes * MINUTE_MS);
      await member.post(`/tasks/${task.id}/status`, { status, updated_at });
    }
    expect(await downloadPdfText('en')).toMatch(/0:02:00 ?0:07:00 ?0:41:00/);
  });

  test('prints a task description that has more lines than a page', async () => {
    const description = `${'🔥\n'.repeat(500)}${'W'.repeat(900)} last line`;
    getSuccessBody(await admin.patch(`/tasks/${task.id}`, { description }));
    expect(await downloadPdfText('en')).toContain('last line');
  });

  test('explains the box that stands for an emoji', async () => {
    expect(await downloadPdfText('en')).toContain('A box stands for');
  });

  test('has no such note if the font has every character', async () => {
    getSuccessBody(await admin.patch(`/operations/${operation.id}`, { title: 'Depo yangını' }));
    expect(await downloadPdfText('en')).not.toContain('A box stands for');
  });

  test("embeds a report's photo", async () => {
    await createPhotoReport();
    const bytes = await downloadBytes({ format: 'pdf' });
    expect(bytes.includes('/DCTDecode')).toBe(true);
  });

  test('says that a photo is missing', async () => {
    await createPhotoReport();
    await rm(getPhotoDirectory(server.services.config, organization.id), { recursive: true });
    expect(await downloadPdfText('en')).toContain('Photo 1 is missing');
  });
});
