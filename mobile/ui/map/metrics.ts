/** From the screen's edge to the first and last stop, for the slider and the strip alike. */
export const AXIS_INSET = 28;
