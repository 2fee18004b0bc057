import { Platform } from 'react-native';
import type { RoutePicker } from '../route-picker';
import NativeAudioRoute from '../specs/NativeAudioRoute';
import RoutePickerView from '../specs/RoutePickerViewNativeComponent';

export const routePicker: RoutePicker =
  Platform.OS === 'ios'
    ? { OverlayButton: RoutePickerView }
    : { openDialog: () => NativeAudioRoute.showOutputSwitcher() };
