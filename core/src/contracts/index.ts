// zod is large. The app imports only types from here, and loads the schemas with `loadContracts()`.
export * from './account';
export * from './admin';
export * from './community';
export * from './companion';
export * from './content';
export * from './hotline';
export * from './moderation';
export * from './profile';
export * from './records';
export * from './therapist';
