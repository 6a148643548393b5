import fc from 'fast-check';

import { decodeFixFrame, encodeFixFrame } from '../fixFrames';
import { getDistanceMeters } from '../geo';

fc.configureGlobal({ seed: 1 });

const epochTimes = fc.integer({ max: 4e12, min: 0 });
const positions = fc.record({
  lat: fc.double({ max: 90, min: -90, noNaN: true }),
  lng: fc.double({ max: 180, min: -180, noNaN: true }),
  recordedAtMs: epochTimes,
  unitNumber: fc.nat(),
});

function transmitPositions(unitPositions, sentAtMs) {
  const json = JSON.stringify(encodeFixFrame(unitPositions, sentAtMs));
  return decodeFixFrame(JSON.parse(json));
}

test('a frame preserves every unit number and time, in order', () => {
  fc.assert(
    fc.property(fc.array(positions), epochTimes, (unitPositions, sentAtMs) => {
      expect(transmitPositions(unitPositions, sentAtMs)).toMatchObject(
        unitPositions.map(({ recordedAtMs, unitNumber }) => ({ recordedAtMs, unitNumber })),
      );
    }),
  );
});

test('a frame moves a position by less than 10 cm', () => {
  fc.assert(
    fc.property(positions, (position) => {
      const [decoded] = transmitPositions([position], 0);
      expect(getDistanceMeters(position, decoded)).toBeLessThan(0.1);
    }),
  );
});
