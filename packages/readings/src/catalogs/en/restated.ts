// A second wording of the lines in spheres.ts that show most often, used on alternate days. Keep the two different.
export const restated = {
  career: {
    helps: {
      saturn: 'People have come to rely on your thoroughness.',
      sun: 'You are well placed to take the lead.',
      mercury: 'Planning and explaining are your strengths now.',
    },
    hinders: {
      saturn: 'Progress comes in smaller steps than you would like.',
      sun: 'Good work may pass without much notice.',
      mercury: 'Your point may need making more than once.',
    },
  },
  relationships: {
    helps: {
      venus: 'Time together feels light and generous.',
      jupiter: 'People close to you assume the best of you.',
      mars: 'Doing something active together brings you closer.',
    },
    hinders: {
      venus: 'Affection may not be shown in the way you hope.',
      jupiter: 'You may expect more than someone can give.',
      mars: 'Irritation speaks faster than kindness.',
    },
  },
  finance: {
    helps: {
      jupiter: 'There is more room in your budget to plan ahead.',
      venus: 'You tend to get good value for what you spend.',
      mercury: 'Paperwork and payments are easy to put in order.',
    },
    hinders: {
      jupiter: 'It is easy to count on money before it arrives.',
      venus: 'Small luxuries add up faster than you expect.',
      mercury: 'The details of a deal deserve a second reading.',
    },
  },
  health: {
    helps: {
      sun: 'You tend to wake ready for the day.',
      mars: 'Being active gives back more than it takes.',
      saturn: 'Small daily habits are doing you good.',
    },
    hinders: {
      sun: 'Long days take more out of you than usual.',
      mars: 'Restlessness can be mistaken for energy.',
      saturn: 'Your body needs longer to feel rested.',
    },
  },
  family: {
    helps: {
      moon: 'It is easy to sense what those at home need.',
      jupiter: 'Older and younger relatives have much to give each other.',
      venus: 'Small pleasures are better shared with family.',
    },
    hinders: {
      moon: 'Someone at home may need extra reassurance.',
      jupiter: 'Relatives may offer more advice than you want.',
      venus: 'Kindness at home can be taken for granted.',
    },
  },
  education: {
    helps: {
      mercury: 'You see how one idea connects with another.',
      jupiter: 'Your understanding is growing wider and deeper.',
      ketu: 'Answers come when you think quietly by yourself.',
    },
    hinders: {
      mercury: 'Explanations may need repeating before they make sense.',
      jupiter: 'It is easy to begin more than you can finish.',
      ketu: 'The point of a lesson can be hard to see.',
    },
  },
  investment: {
    helps: {
      mercury: 'Comparing options feels straightforward.',
      rahu: 'New fields are worth studying, without hurry.',
      jupiter: 'It is easier to think in years than in days.',
    },
    hinders: {
      mercury: 'Too many figures can blur a simple choice.',
      rahu: 'Fear of missing a chance can hurry your judgement.',
      jupiter: 'You may be inclined to commit more than is wise.',
    },
  },
  sudden_events: {
    helps: {
      mars: 'You have the courage to handle whatever comes up.',
      rahu: 'The unfamiliar is more likely to interest than trouble you.',
      ketu: 'It is easy to let go of a plan that no longer fits.',
    },
    hinders: {
      mars: 'Quick reactions can make a small problem larger.',
      rahu: 'Things may not be quite as they first appear.',
      ketu: 'A loose detail can upset an arrangement.',
    },
  },
};
