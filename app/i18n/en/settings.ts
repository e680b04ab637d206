export const settings = {
  // Labels over groups of rows.
  general: 'General',
  conversations: 'Conversations',
  profiles: 'Profiles',
  account: 'Account',

  saveChats: 'Save conversations',
  saveChatsOn: 'Kept on your account until you delete them.',
  saveChatsOff: 'New ones end when you close the app. Earlier ones stay.',
  clearHistory: 'Clear all history',
  clearTitle: 'Clear all history?',
  clearText: 'Every conversation, for every profile and match, is deleted for good.',
  clearConfirm: 'Clear history',
  cleared: 'Your history is cleared.',

  alertEmail: 'Email for alerts',
  // {email} is the address that signs in.
  alertEmailLead: 'Confirm another address with a code. You still sign in with {email}.',
  confirmEmail: 'Confirm address',

  // {name} is a profile's name. The first is spoken for a bin icon.
  deleteProfile: 'Delete {name}',
  deleteProfileTitle: 'Delete {name}?',
  deleteProfileText:
    'The chart, outlooks, conversations and alerts of this profile are deleted for good, with every match that includes it.',

  deleteAccount: 'Delete account',
  deleteAccountTitle: 'Delete your account?',
  deleteAccountText:
    'All profiles, conversations, matches and alerts are deleted for good, and you are signed out on every device.',
  // {word} is `deleteWord`: one short word that is easy to type.
  typeToConfirm: 'Type {word} to confirm',
  deleteWord: 'DELETE',
  deleteForGood: 'Delete for good',

  guidance:
    'Readings are guidance for reflection, not medical, legal or financial advice. For such decisions, ask a professional.',
  version: 'Version {version}',
  // Keep the name of the source and of its licence as they are.
  credit: 'Place data from GeoNames, under CC BY 4.0.',
};
