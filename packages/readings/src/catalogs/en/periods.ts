// The current theme. Its paragraph is `focus`, `major`, `sub`, then Jupiter and Saturn. It is read at any age.
export const periods = {
  // The title, from the lord of the shortest running period.
  titles: {
    sun: 'Stepping into view',
    moon: 'Caring for what is close',
    mars: 'Putting energy to use',
    mercury: 'Learning and connecting',
    jupiter: 'Room to grow',
    venus: 'Enjoying people and beauty',
    saturn: 'Building slowly and well',
    rahu: 'Exploring new ground',
    ketu: 'Making life simpler',
  },
  // The opening sentence, from the same lord.
  focus: {
    sun: 'In this chapter the Sun asks you to be seen and to make your own choices.',
    moon: 'In this chapter the Moon turns you towards home, rest and feelings.',
    mars: 'In this chapter Mars brings energy that needs one clear aim.',
    mercury: 'In this chapter Mercury fills your days with questions and conversations.',
    jupiter: 'In this chapter Jupiter invites you to learn and to look further ahead.',
    venus: 'In this chapter Venus draws you towards good company and making things.',
    saturn: 'In this chapter Saturn asks for patience and small, regular steps.',
    rahu: 'In this chapter Rahu stirs an appetite for the unfamiliar.',
    ketu: 'In this chapter Ketu helps you notice what you no longer need.',
  },
  // The major period (mahadasha), which ends on {date}.
  major: {
    sun: 'Your major period of the Sun, until {date}, is about confidence and purpose.',
    moon: 'Your major period of the Moon, until {date}, is about belonging.',
    mars: 'Your major period of Mars, until {date}, is about courage.',
    mercury: 'Your major period of Mercury, until {date}, is about gaining skills.',
    jupiter: 'Your major period of Jupiter, until {date}, is about growing in understanding.',
    venus: 'Your major period of Venus, until {date}, is about closeness and comfort.',
    saturn: 'Your major period of Saturn, until {date}, is about building what lasts.',
    rahu: 'Your major period of Rahu, until {date}, is about widening your world.',
    ketu: 'Your major period of Ketu, until {date}, is about finding what matters.',
  },
  // The sub-period (antardasha) within it, which ends on {date}.
  sub: {
    sun: 'Within it, the Sun’s sub-period adds independence until {date}.',
    moon: 'Within it, the Moon’s sub-period adds sensitivity until {date}.',
    mars: 'Within it, Mars’s sub-period quickens the pace until {date}.',
    mercury: 'Within it, Mercury’s sub-period adds curiosity until {date}.',
    jupiter: 'Within it, Jupiter’s sub-period adds hope until {date}.',
    venus: 'Within it, Venus’s sub-period adds warmth until {date}.',
    saturn: 'Within it, Saturn’s sub-period slows the pace until {date}.',
    rahu: 'Within it, Rahu’s sub-period adds restlessness until {date}.',
    ketu: 'Within it, Ketu’s sub-period adds reflection until {date}.',
  },
  jupiter: {
    helps: 'Jupiter is well placed for you in {sign}, so look for openings.',
    hinders: 'With Jupiter in {sign}, growth comes more from effort than luck.',
  },
  saturn: {
    helps: 'Saturn in {sign} rewards your persistence.',
    hinders: 'Saturn in {sign} asks you to allow things more time.',
  },
  // These replace Saturn's sentence during Sade Sati or a Dhaiya. They should reassure.
  saturnPhases: {
    rising: 'Saturn in {sign} marks the first phase of your Sade Sati, a time to shed what is not needed.',
    peak: 'Saturn in {sign} marks the middle of your Sade Sati: demanding, but it builds lasting strength.',
    setting: 'Saturn in {sign} marks the last phase of your Sade Sati, when the load gradually lightens.',
    kantaka: 'Saturn in {sign} brings a Dhaiya (Kantaka Shani), when home deserves steady care.',
    ashtama: 'Saturn in {sign} brings a Dhaiya (Ashtama Shani), when going slowly serves you well.',
  },
  // Follows one of those, under 18.
  saturnPhaseForMinor: 'At your age, routine and reassurance are all it asks.',
};
