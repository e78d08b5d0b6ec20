export * from './animals';
export * from './mammals';
export * from './objects';
