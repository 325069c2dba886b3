export * from './sleeves';
export * from './tokens';
