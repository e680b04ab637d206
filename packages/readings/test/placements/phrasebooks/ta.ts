export { en as ta } from './en';
