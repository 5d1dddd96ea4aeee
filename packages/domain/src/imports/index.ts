export { EXPORT_HEADINGS, exportCells } from './export.format';
export * from './hash.service';
