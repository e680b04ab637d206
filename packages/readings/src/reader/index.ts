export { followUpsFor } from './followUps';
export type { QuestionLanguage } from './lexicons';
export { distressReply, literally } from './safety';
export type { Grounds, Kind, MatchPartner, ReaderInput, Reading, Understanding } from './types';
export { isDistress, topicOf, understand } from './understand';
export { evidenceFor, readQuestion } from './readQuestion';
