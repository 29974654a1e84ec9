export * from './lettering';
export * from './metrics';
export * from './palettes';
export * from './usePalette';
