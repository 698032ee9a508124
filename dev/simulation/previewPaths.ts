/** Paths on the preview server. */

/** The app alone, without frame and panel. */
export const PHONE_PATH = '/phone';
export const WORLD_PATH = '/world';
export const BASE_MAP_PATH = '/map';
export const MAPLIBRE_PATH = '/maplibre';
export const BUNDLED_PACKAGE_PATH = '/bundled-package';
/** Redirects to the current link of the simulated balloon. */
export const DEMO_LINK_PATH = '/demo';
