import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { screen, within } from '@testing-library/react-native';

export const openSheets = () => screen.UNSAFE_queryAllByType(TrueSheet);

/** Queries for the sheet on top. A phone hides what is under it, but the sheet's mock does not. */
export const inSheet = () => within(openSheets().at(-1));
