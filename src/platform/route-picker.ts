import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** The system's chooser of the phone's audio output, such as earbuds or a wireless speaker. */
export type RoutePicker =
  /** iOS opens it only from its own button, which is transparent and laid over ours. */
  { OverlayButton: ComponentType<ViewProps> } | { openDialog: () => void };
