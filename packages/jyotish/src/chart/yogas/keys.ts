/** Most important first: a chart lists its yogas in this order. */
// prettier-ignore
export const YOGA_KEYS = [
  'hamsa', 'malavya', 'ruchaka', 'bhadra', 'shasha',
  'dharma_karmadhipati', 'lakshmi', 'gajakesari', 'raja', 'yogakaraka', 'saraswati', 'adhi',
  'maha_parivartana', 'dhana', 'neecha_bhanga',
  'chamara', 'kalanidhi', 'parvata', 'shankha', 'lagnadhi', 'amala', 'vasumati',
  'chandra_mangala', 'budha_aditya', 'guru_mangala', 'shubha_kartari',
  'harsha', 'sarala', 'vimala',
  'durudhara', 'sunapha', 'anapha', 'ubhayachari', 'vesi', 'vasi',
] as const;
