export { MediaField } from './MediaField';
export { MediaPickerScreen } from './MediaPickerScreen';
export { SearchResultsScreen } from './SearchResultsScreen';
export { SearchScreen } from './SearchScreen';
