export interface Haptics {
  /** A light impact, for confirmations and the ends of a slider. */
  playImpact: () => void;
}
