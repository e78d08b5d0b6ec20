export * from './animals';
export * from './objects';
