export { loadMatch, type ComparedPartner } from './report';
