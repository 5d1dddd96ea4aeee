export const fontFamily: string | undefined = '"Inter Variable", system-ui, sans-serif';
