export { en as ml } from './en';
