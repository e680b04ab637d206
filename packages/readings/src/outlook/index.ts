export { actionsFor } from './actions';
export { composeOutlook, type ComposedOutlook, type OutlookRequest } from './compose';
export { describeTheme } from './theme';
export { transitNote } from './transits';
