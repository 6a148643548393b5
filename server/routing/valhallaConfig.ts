// Valhalla's own config generator needs Python, so the configuration is declared here. Valhalla
// also reads the settings of services that are never called, such as `meili` and `isochrone`.

const MEGABYTE = 1024 * 1024;
const MAX_ROUTE_DISTANCE_METERS = 2_000_000;
const RESERVED_LABEL_COUNT = 100_000;

export function createBuildConfig(tileDirectory: string): object {
  return {
    logging: { type: '' },
    mjolnir: { include_bicycle: false, include_pedestrian: false, tile_dir: tileDirectory },
  };
}

export function createRoutingConfig(graphFile: string): object {
  return {
    // By default Valhalla logs every request.
    logging: { type: '' },
    loki: {
      actions: ['route'],
      service_defaults: {
        heading_tolerance: 60,
        minimum_reachability: 50,
        mvt_cache_min_zoom: 11,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        node_snap_tolerance: 5,
        radius: 0,
        // Meters. The default moves a point up to 35 km to reach a road.
        search_cutoff: 500,
        street_side_max_distance: 1000,
        street_side_tolerance: 5,
      },
      use_connectivity: false,
    },
    meili: {
      customizable: [],
      default: { breakage_distance: 2000 },
      grid: { cache_size: 1, size: 500 },
    },
    // The archive is memory-mapped. The cache and the reserved labels are per thread.
    mjolnir: {
      max_cache_size: 64 * MEGABYTE,
      tile_extract: graphFile,
      // The default cache allocates an 8 MB index of every tile on the planet.
      use_simple_mem_cache: true,
    },
    service_limits: {
      auto: {
        max_distance: MAX_ROUTE_DISTANCE_METERS,
        max_locations: 2,
        max_matrix_distance: 0,
        max_matrix_location_pairs: 0,
      },
      isochrone: {
        max_contours: 0,
        max_distance: 0,
        max_distance_contour: 0,
        max_locations: 0,
        max_time_contour: 0,
      },
      max_alternates: 0,
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_radius: 200,
      max_reachability: 100,
      max_timedep_distance: 0,
      skadi: { max_shape: 0, min_resample: 10 },
      trace: {
        max_alternates: 0,
        max_alternates_shape: 0,
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
      },
    },
    thor: {
      max_reserved_labels_count_astar: RESERVED_LABEL_COUNT,
      max_reserved_labels_count_bidir_astar: RESERVED_LABEL_COUNT,
    },
  };
}
