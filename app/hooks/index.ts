export type { LoadState } from './loadState';
export { useLanguage } from './useLanguage';
export { useAlerts, useInbox, useMatch, useMatches, useThreads, useUnreadCount } from './useLists';
export { useOpenChat } from './useOpenChat';
export { useActiveProfile, useProfile, useProfiles, useSwitchProfile } from './useProfiles';
export { useChart, useOutlook } from './useReadings';
export { useOnline, useSessionStatus, useSetLanguage, useSignOut, useToday, useUser } from './useSession';
