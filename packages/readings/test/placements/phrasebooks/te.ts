export { en as te } from './en';
