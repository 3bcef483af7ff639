export * from './measures';
export * from './palette';
export * from './paletteStyles';
export * from './timing';
export * from './typefaces';
