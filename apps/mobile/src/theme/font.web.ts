import '@fontsource-variable/inter/index.css';

export const fontFamily: string | undefined = '"Inter Variable", system-ui, sans-serif';
