export * from './accents';
export * from './colors';
export * from './corners';
export * from './elevation';
export * from './spacing';
export * from './type';
