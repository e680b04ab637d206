// The Yogas list on Today and the birth chart, and answers about a chart's strengths. No slots.
// Names are Sanskrit: transliterate them, don't translate. Each description suits a person of any age.
export const yogas = {
  hamsa: {
    name: 'Hamsa Yoga',
    description:
      'Good judgement and kindness tend to make you someone people trust, because Jupiter is strong in one of your four main houses.',
  },
  malavya: {
    name: 'Malavya Yoga',
    description:
      'Charm, an eye for beauty and a comfortable home can come naturally to you, because Venus is strong in one of your four main houses.',
  },
  ruchaka: {
    name: 'Ruchaka Yoga',
    description:
      'You tend to have the courage to go first and the energy to finish, because Mars is strong in one of your four main houses.',
  },
  bhadra: {
    name: 'Bhadra Yoga',
    description:
      'You tend to learn quickly and explain things clearly, because Mercury is strong in one of your four main houses.',
  },
  shasha: {
    name: 'Shasha Yoga',
    description:
      'Patience and steady effort can earn you lasting respect and responsibility, because Saturn is strong in one of your four main houses.',
  },
  dharma_karmadhipati: {
    name: 'Dharma Karmadhipati Yoga',
    description:
      'You tend to do your best, and be recognised for it, in what you believe in, because the planets ruling your fortune and your calling are linked.',
  },
  lakshmi: {
    name: 'Lakshmi Yoga',
    description:
      'Comfort, good fortune and a generous nature can grow together in your life, because the planet ruling your fortune is strong in a main house.',
  },
  gajakesari: {
    name: 'Gajakesari Yoga',
    description:
      'A steady mind and a good name can carry you through setbacks, because Jupiter stands with your Moon or in an angle from it.',
  },
  raja: {
    name: 'Raja Yoga',
    description:
      'Your effort tends to meet the right opportunity, and others may look to you to lead, because planets ruling action and luck are linked.',
  },
  yogakaraka: {
    name: 'Yogakaraka Yoga',
    description:
      'Progress can come more easily, above all in this planet’s periods, because one well-placed planet rules both action and luck in your chart.',
  },
  saraswati: {
    name: 'Saraswati Yoga',
    description:
      'You may have a gift for learning, words or music, because Mercury, Jupiter and Venus all stand in supportive houses.',
  },
  adhi: {
    name: 'Adhi Yoga',
    description:
      'Dependable allies and a calm way of leading can smooth your path, because Mercury, Jupiter and Venus gather across the chart from your Moon.',
  },
  maha_parivartana: {
    name: 'Maha Parivartana Yoga',
    description:
      'Success in one part of your life tends to lift another, because planets ruling favourable houses stand in each other’s signs.',
  },
  dhana: {
    name: 'Dhana Yoga',
    description:
      'Over time you may be good at building up resources and keeping them, because planets ruling your houses of prosperity are linked.',
  },
  neecha_bhanga: {
    name: 'Neecha Bhanga Raja Yoga',
    description:
      'Something that is hard at first can become one of your strengths, because a planet in its weakest sign gets firm support from another.',
  },
  chamara: {
    name: 'Chamara Yoga',
    description:
      'People tend to listen when you speak and value what you know, because gentle planets lend their support to a key house of your chart.',
  },
  kalanidhi: {
    name: 'Kalanidhi Yoga',
    description:
      'Skill in the arts or in study can win you warm appreciation, because Mercury and Venus both support Jupiter in a house of learning.',
  },
  parvata: {
    name: 'Parvata Yoga',
    description:
      'Life can give you firm ground to build on and enough to share, because gentle planets hold your main houses with no harsh planet there.',
  },
  shankha: {
    name: 'Shankha Yoga',
    description:
      'Fairness and a love of learning can bring you a contented life, because your ruling planet is strong and the rulers of talent and effort cooperate.',
  },
  lagnadhi: {
    name: 'Lagnadhi Yoga',
    description:
      'Good company and a thoughtful nature tend to keep you at ease, because gentle planets stand undisturbed in your 7th and 8th houses.',
  },
  amala: {
    name: 'Amala Yoga',
    description:
      'You tend to be known for honesty and for doing right by people, because your 10th house holds gentle planets and no harsh one.',
  },
  vasumati: {
    name: 'Vasumati Yoga',
    description:
      'What you have tends to grow through your own effort, because Mercury, Jupiter and Venus all stand in houses of growth from your Moon.',
  },
  chandra_mangala: {
    name: 'Chandra Mangala Yoga',
    description:
      'You tend to be resourceful and quick to turn a feeling into action, because the Moon and Mars share a sign.',
  },
  budha_aditya: {
    name: 'Budha Aditya Yoga',
    description:
      'A bright, curious mind can make you quick to pick up skills, because Mercury shares the Sun’s sign without being lost in its glare.',
  },
  guru_mangala: {
    name: 'Guru Mangala Yoga',
    description:
      'You tend to put your energy behind worthwhile aims and inspire others to join in, because Jupiter and Mars join or face each other.',
  },
  shubha_kartari: {
    name: 'Shubha Kartari Yoga',
    description:
      'Help often arrives when you need it, and people tend to look out for you, because gentle planets stand on both sides of your ascendant.',
  },
  harsha: {
    name: 'Harsha Yoga',
    description:
      'You tend to bounce back from difficulties in good spirits, because the planet ruling obstacles stands in a house that turns it to your advantage.',
  },
  sarala: {
    name: 'Sarala Yoga',
    description:
      'You can stay brave and clear-headed when things change suddenly, because the planet ruling upheavals stands in a house that turns it to your advantage.',
  },
  vimala: {
    name: 'Vimala Yoga',
    description:
      'You tend to be independent and careful with what you have, because the planet ruling losses stands in a house that turns it to your advantage.',
  },
  durudhara: {
    name: 'Durudhara Yoga',
    description:
      'You tend to feel well supported and to give freely in return, because planets stand on both sides of your Moon.',
  },
  sunapha: {
    name: 'Sunapha Yoga',
    description:
      'You tend to get ahead by your own wits and effort, because the sign just after your Moon holds a supporting planet.',
  },
  anapha: {
    name: 'Anapha Yoga',
    description:
      'A composed, pleasant manner can make you good company and content on your own, because the sign just before your Moon holds a supporting planet.',
  },
  ubhayachari: {
    name: 'Ubhayachari Yoga',
    description:
      'Balanced confidence can help you get on with all kinds of people, because planets stand on both sides of your Sun.',
  },
  vesi: {
    name: 'Vesi Yoga',
    description:
      'You tend to be truthful and even-handed, which earns people’s trust, because the sign just after your Sun holds a supporting planet.',
  },
  vasi: {
    name: 'Vasi Yoga',
    description:
      'You tend to be capable and generous, with a good memory, because the sign just before your Sun holds a supporting planet.',
  },
};
