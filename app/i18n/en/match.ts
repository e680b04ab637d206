export const match = {
  // The Match tab.
  badge: 'Compatibility',
  title: 'Compare charts',
  lead: 'Eight traditional factors, and the alignments that a score hides.',
  start: 'New match',
  emptyTitle: 'No matches yet',
  emptyText: 'Compare one chart with up to four others, side by side.',
  // Over the partners' names. {name} is the person they are compared with.
  comparedWith: 'Compared with {name}',
  // Spoken for a saved match. {partners} lists one to four names.
  open: 'Match of {name} with {partners}',

  // Choosing who is compared.
  base: 'Whose chart',
  partners: 'Compare with',
  // {chosen} is 0 to 4, and {most} is 4.
  chosen: '{chosen} of {most} chosen',
  addPartner: 'Add someone new',
  compare: 'Compare',

  // The report.
  report: 'Match report',
  // {points} may have a fraction; {most} is 36. Keep it short: it stands in a narrow column.
  points: '{points} of {most}',
  // Spoken for a column. {score} is 0 to 100.
  score: '{name}: {score} out of 100',
  // Spoken for a factor's bar.
  factorPoints: '{name}: {points} of {most}',
  scale: 'The ring scales the 36 traditional points (gunas) to 100.',
  factors: 'The eight factors',
  alignments: 'Hidden alignments',
  noAlignments: 'No special ties stand out between these charts.',
  cautions: 'Cautions',
  noCautions: 'Nothing here calls for caution.',
  details: 'Beyond the score',
  download: 'Download',
  share: 'Share',
  saved: 'The report is saved as an image.',
  exportFailed: 'The image could not be saved or shared. Try again.',
  ask: 'Ask about this match',
  delete: 'Delete match',
  deleteTitle: 'Delete this match?',
  deleteText: 'The report and its conversations are deleted for good. The profiles stay.',
};
