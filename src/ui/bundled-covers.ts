import blueHour from './covers/blue-hour.jpg';
import doorway from './covers/doorway.jpg';
import eclipse from './covers/eclipse.jpg';
import halftone from './covers/halftone.jpg';
import paperSun from './covers/paper-sun.jpg';
import signal from './covers/signal.jpg';
import tide from './covers/tide.jpg';
import tiles from './covers/tiles.jpg';
import understory from './covers/understory.jpg';

/** Invented covers for the Welcome screen and the demo, by file name. */
export const bundledCovers = {
  'blue-hour': blueHour,
  doorway,
  eclipse,
  halftone,
  'paper-sun': paperSun,
  signal,
  tide,
  tiles,
  understory,
};
