// Drawn over every sheet, and no view controller, so it can close together with one.
export { TrueSheetOverlay as Overlay } from '@lodev09/react-native-true-sheet';
