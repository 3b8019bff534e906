export * from './envelope';
export * from './notices';
export * from './numbering';
export * from './reference';
export * from './session';
