/** FlashList's `CellRendererComponent`. Only the web needs more than a view. */
export { View as ListCell } from 'react-native';
