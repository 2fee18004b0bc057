import { codegenNativeComponent, type ViewProps } from 'react-native';

// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Codegen requires an interface.
export interface NativeProps extends ViewProps {}

/** A transparent `AVRoutePickerView`. */
export default codegenNativeComponent<NativeProps>('RoutePickerView', {
  excludedPlatforms: ['android'],
});
