/** The number of screen heights that a list renders. The default of 21 mounts about 300 rows. */
export const LIST_WINDOW_SIZE = 5;
