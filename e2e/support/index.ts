export { accessFaults } from './axe';
export { setUpSite } from './site';
export * from './steps';
export * from './profile';
export * from './alerts';
export * from './matches';
export * from './screens';
