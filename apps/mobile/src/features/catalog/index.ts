export { CatalogLists } from './CatalogLists';
export { LastDoneList } from './LastDoneList';
export { NewAircraftSheet } from './NewAircraftSheet';
export { NewTagSheet } from './NewTagSheet';
export { UnknownAircraftCard } from './UnknownAircraftCard';
