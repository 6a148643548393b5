import { toLocationReading } from '../geolocation';

const coords = { accuracy: 5, heading: 0, latitude: 41, longitude: 29, speed: 0 };

describe('toLocationReading', () => {
  it('keeps a heading and speed of zero', () => {
    expect(toLocationReading({ coords, timestamp: 0 })).toMatchObject({
      headingDegrees: 0,
      speedMetersPerSecond: 0,
    });
  });

  it.each([-1, Number.NaN, null])('treats a heading and speed of %s as unknown', (value) => {
    const position = { coords: { ...coords, heading: value, speed: value }, timestamp: 0 };

    expect(toLocationReading(position)).toMatchObject({
      headingDegrees: null,
      speedMetersPerSecond: null,
    });
  });

  it('rounds a fractional timestamp', () => {
    expect(toLocationReading({ coords, timestamp: 1000.6 }).timestampMs).toBe(1001);
  });
});
