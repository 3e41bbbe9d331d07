// zod is large. The app imports only types from here, and loads the schemas with `loadContracts()`.
export * from './account';
export * from './companion';
export * from './hotline';
export * from './profile';
export * from './records';
