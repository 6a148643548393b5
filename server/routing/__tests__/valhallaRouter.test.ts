import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runAdminCommand } from '@test/support/adminCommand';

import { estimateTravel } from '../estimateTravel';
import { getRoadGraphFile } from '../roadGraph';
import { loadRouter } from '../valhallaRouter';

// The roads command starts npm and compiles its source.
jest.setTimeout(90_000);

const FROM = { lat: 57.69, lng: 11.95 };
const CORNER = { lat: 57.7, lng: 11.95 };
const TO = { lat: 57.7, lng: 11.97 };
const ROAD_XML = `<osm version="0.6">
  ${[FROM, CORNER, TO].map(({ lat, lng }, index) => `<node id="${index + 1}" lat="${lat}" lon="${lng}"/>`).join('')}
  <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><tag k="highway" v="primary"/><tag k="maxspeed" v="50"/></way>
</osm>`;

const hasValhallaBinaries = ['darwin-arm64', 'linux-arm64', 'linux-x64'].includes(
  `${process.platform}-${process.arch}`,
);

(hasValhallaBinaries ? describe : describe.skip)('Valhalla', () => {
  const logger = { info: jest.fn(), warn: jest.fn() };
  let dataDirectory, graphDirectory, router;

  function runRoadsCommand(fileName, content?) {
    const extractFile = path.join(dataDirectory, fileName);
    if (content !== undefined) {
      writeFileSync(extractFile, content);
    }
    return runAdminCommand(dataDirectory, ['roads', extractFile]);
  }

  beforeAll(async () => {
    dataDirectory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
    graphDirectory = path.join(dataDirectory, 'roads');
    await runRoadsCommand('Muğla roads.osm', ROAD_XML);
    router = loadRouter(graphDirectory, logger);
  });
  afterAll(() => rmSync(dataDirectory, { force: true, recursive: true }));

  test('loads no router without a graph', () => {
    expect(loadRouter(dataDirectory, logger)).toBeNull();
  });

  test('follows the road at its speed limit', async () => {
    const estimate = await estimateTravel({ logger, router }, FROM, TO);
    expect(estimate).toEqual({
      distanceMeters: expect.closeTo(2300, -2),
      durationSeconds: expect.closeTo(166, -1),
      isApproximate: false,
      path: [FROM, CORNER, TO].map(({ lat, lng }) => ({
        lat: expect.closeTo(lat, 4),
        lng: expect.closeTo(lng, 4),
      })),
    });
  });

  test('is approximate, without a warning, for a point 1 km off the road', async () => {
    const estimate = await estimateTravel({ logger, router }, { ...FROM, lat: 57.681 }, TO);
    expect(estimate).toMatchObject({ isApproximate: true, path: [] });
    expect(logger.warn).not.toHaveBeenCalled();
  });

  test.each([
    ['missing.osm', undefined, 'No file at'],
    ['truncated.osm', ROAD_XML.slice(0, 100), 'expected a complete OpenStreetMap extract'],
    ['empty.osm', '<osm version="0.6"></osm>', /contains (no )?roads/],
  ])('refuses %s and keeps the previous graph', async (fileName, content, expectedMessage) => {
    const previousGraph = readFileSync(getRoadGraphFile(graphDirectory));
    await expect(runRoadsCommand(fileName, content)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(expectedMessage),
    });
    expect(readdirSync(graphDirectory)).toEqual(['tiles.tar']);
    expect(readFileSync(getRoadGraphFile(graphDirectory))).toEqual(previousGraph);
  });

  test('keeps routing after the graph is rebuilt', async () => {
    await runRoadsCommand('update.osm', ROAD_XML);
    const estimates = await Promise.all(
      Array.from({ length: 8 }, () => estimateTravel({ logger, router }, FROM, TO)),
    );
    expect(estimates.filter(({ isApproximate }) => isApproximate)).toEqual([]);
  });
});
