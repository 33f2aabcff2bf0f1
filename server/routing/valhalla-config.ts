import path from 'node:path';

const MEGABYTE = 2 ** 20;
const RESERVED_LABELS = 50_000;

const costingLimits = {
  max_distance: 200_000,
  max_locations: 2,
  max_matrix_distance: 200_000,
  max_matrix_location_pairs: 100,
};

// The engine does not start without these, though Balise calls none of the services they set.
const unusedLimits = {
  centroid: { max_distance: 0, max_locations: 0 },
  isochrone: {
    max_contours: 0,
    max_time_contour: 0,
    max_distance: 0,
    max_locations: 0,
    max_distance_contour: 0,
  },
  skadi: { max_shape: 0, min_resample: 10 },
  trace: {
    max_distance: 0,
    max_gps_accuracy: 0,
    max_search_radius: 0,
    max_shape: 0,
    max_alternates: 0,
    max_alternates_shape: 0,
  },
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
  max_alternates: 0,
};
const unusedMapMatching = {
  mode: 'auto',
  customizable: [],
  default: { breakage_distance: 2000 },
  grid: { size: 500, cache_size: 1 },
};

/** Written here because the package's generator needs Python, and sizes memory for the planet. */
export function valhallaConfig(buildDir: string) {
  return {
    // The engine's log lines hold positions.
    logging: { type: '' },
    mjolnir: {
      tile_dir: path.join(buildDir, 'tiles'),
      admin: path.join(buildDir, 'country.sqlite'),
      timezone: path.join(buildDir, 'time-zone.sqlite'),
      transit_dir: path.join(buildDir, 'transit'),
      transit_feeds_dir: path.join(buildDir, 'feeds'),
      transit_pbf_limit: 5000,
      max_cache_size: 80 * MEGABYTE,
      id_table_size: 1_000_000,
      include_bicycle: false,
    },
    loki: {
      actions: ['route', 'locate'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        // By default a start is moved up to 35 km to meet a road, and gets a wrong route.
        search_cutoff: 500,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 100,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      max_reserved_labels_count_astar: RESERVED_LABELS,
      max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
    },
    odin: {},
    meili: unusedMapMatching,
    service_limits: {
      auto: costingLimits,
      multimodal: costingLimits,
      pedestrian: {
        ...costingLimits,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
      },
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 200_000,
      ...unusedLimits,
    },
  };
}
