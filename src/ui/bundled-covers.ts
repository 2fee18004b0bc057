import almendra from './covers/almendra.jpg';
import blueHour from './covers/blue-hour.jpg';
import coastalFm from './covers/coastal-fm.jpg';
import deskPlants from './covers/desk-plants.jpg';
import doorway from './covers/doorway.jpg';
import eclipse from './covers/eclipse.jpg';
import fieldWalks from './covers/field-walks.jpg';
import halftone from './covers/halftone.jpg';
import keplerBloom from './covers/kepler-bloom.jpg';
import lateShift from './covers/late-shift.jpg';
import lighthouse from './covers/lighthouse.jpg';
import linerNotes from './covers/liner-notes.jpg';
import maps from './covers/maps.jpg';
import marlowVane from './covers/marlow-vane.jpg';
import motel from './covers/motel.jpg';
import odileRey from './covers/odile-rey.jpg';
import paperSun from './covers/paper-sun.jpg';
import perihelion from './covers/perihelion.jpg';
import signal from './covers/signal.jpg';
import tide from './covers/tide.jpg';
import tiles from './covers/tiles.jpg';
import understory from './covers/understory.jpg';
import warmFront from './covers/warm-front.jpg';

/** Invented covers and artist pictures for the Welcome screen and the demo, by file name. */
export const bundledCovers = {
  almendra,
  'blue-hour': blueHour,
  'coastal-fm': coastalFm,
  'desk-plants': deskPlants,
  doorway,
  eclipse,
  'field-walks': fieldWalks,
  halftone,
  'kepler-bloom': keplerBloom,
  'late-shift': lateShift,
  lighthouse,
  'liner-notes': linerNotes,
  maps,
  'marlow-vane': marlowVane,
  motel,
  'odile-rey': odileRey,
  'paper-sun': paperSun,
  perihelion,
  signal,
  tide,
  tiles,
  understory,
  'warm-front': warmFront,
};
