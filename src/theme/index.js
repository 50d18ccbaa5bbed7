export { tint } from './palettes';
export * from './scales';
export * from './themes';
