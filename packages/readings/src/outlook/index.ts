export { actionsFor } from './actions';
export { composeOutlook, type ComposedOutlook, type OutlookRequest } from './compose';
