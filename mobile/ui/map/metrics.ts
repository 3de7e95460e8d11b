/** From the screen's edge to the first and last stop, for the slider and the strip alike. */
export const AXIS_INSET = 28;

/** Text on the map grows less than elsewhere, so that some map is left to read. */
export const MAP_TEXT_SCALE = 1.3;
export const PANEL_TEXT_SCALE = 1.6;
