export { en as kn } from './en';
