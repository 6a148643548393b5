import type { Feature, Point, Position } from 'geojson';
import PathFinder from 'geojson-path-finder';

import {
  fromGeoJsonPosition,
  getDistanceMeters,
  toGeoJsonPosition,
  type Coordinates,
} from '@domain/geo';

import type { Streets } from '../streets/loadStreets';

type OsmTags = Streets['features'][number]['properties'];

interface StreetGraph {
  /** The vertices of the largest connected part, so that any two have a path between them. */
  connectedVertices: Coordinates[];
  pathFinder: PathFinder<unknown, OsmTags>;
}

const MAIN_ROAD_PATTERN = /^(motorway|trunk|primary|secondary|tertiary)/;
const SIDE_STREET_COST_FACTOR = 1.6;
// A cost instead of a ban, because the extract's edge cuts some one-way streets into dead ends.
const WRONG_WAY_COST_FACTOR = 20;

export class StreetNetwork {
  private readonly graph: StreetGraph;

  // Built before the server starts: blocking the event loop later would time out its road ETAs.
  constructor(streets: Streets) {
    this.graph = buildGraph(streets);
  }

  /** A path from `from` to the street vertex nearest to `to`. It has at least two positions. */
  findPath(from: Coordinates, to: Coordinates): Position[] {
    const start = findNearestVertex(this.graph, from);
    const finish = findNearestVertex(this.graph, to);
    const path = this.graph.pathFinder.findPath(start, finish)?.path ?? [];
    return [toGeoJsonPosition(from), ...path, finish.geometry.coordinates];
  }
}

function buildGraph(streets: Streets): StreetGraph {
  const features = streets.features.filter(({ properties }) => properties.highway !== 'service');
  const pathFinder = new PathFinder<unknown, OsmTags>(
    { ...streets, features },
    { weight: getSegmentCost },
  );
  const { sourceCoordinates, vertices } = pathFinder.graph;
  const connectedKeys = findLargestComponent(vertices);
  const connectedVertices = Object.entries(sourceCoordinates)
    .filter(([key]) => connectedKeys.has(key))
    .map(([, position]) => fromGeoJsonPosition(position));
  return { connectedVertices, pathFinder };
}

function findLargestComponent(edgesByVertex: Record<string, Record<string, number>>): Set<string> {
  const unvisitedKeys = new Set(Object.keys(edgesByVertex));
  let largestComponent = new Set<string>();
  for (const firstKey of unvisitedKeys) {
    // A Set's iterator also visits the keys that are added during the loop.
    const component = new Set([firstKey]);
    for (const key of component) {
      unvisitedKeys.delete(key);
      for (const neighborKey of Object.keys(edgesByVertex[key] ?? {})) {
        component.add(neighborKey);
      }
    }
    if (component.size > largestComponent.size) {
      largestComponent = component;
    }
  }
  return largestComponent;
}

function findNearestVertex({ connectedVertices }: StreetGraph, point: Coordinates): Feature<Point> {
  let nearest = { distanceMeters: Infinity, vertex: point };
  for (const vertex of connectedVertices) {
    const distanceMeters = getDistanceMeters(point, vertex);
    if (distanceMeters < nearest.distanceMeters) {
      nearest = { distanceMeters, vertex };
    }
  }
  const coordinates = toGeoJsonPosition(nearest.vertex);
  return { geometry: { coordinates, type: 'Point' }, properties: {}, type: 'Feature' };
}

function getSegmentCost(
  from: Position,
  to: Position,
  { highway = '', junction, oneway }: OsmTags,
): { backward: number; forward: number } {
  const lengthMeters = getDistanceMeters(fromGeoJsonPosition(from), fromGeoJsonPosition(to));
  const forward = lengthMeters * (MAIN_ROAD_PATTERN.test(highway) ? 1 : SIDE_STREET_COST_FACTOR);
  const isOneWay = oneway === 'yes' || junction === 'roundabout';
  return { backward: isOneWay ? forward * WRONG_WAY_COST_FACTOR : forward, forward };
}
