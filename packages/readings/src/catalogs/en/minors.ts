// Under 18, these replace the four spheres that speak of work, romance and money. Career is school and talents,
// relationships are friendships, finance is looking after things, and investment is patience with a long goal.
// They must suit a small child, whose parent reads them, as well as a teenager. `questions` is as in questions.ts.
export const minors = {
  career: {
    reasons: {
      helps: [
        'Your talents are easy for others to see.',
        'You are keen to do things by yourself.',
        'Effort at school or play brings visible progress.',
        'Encouragement from an adult goes a long way.',
        'You may discover something you are good at.',
      ],
      hinders: [
        'Tasks can feel bigger than they are.',
        'You may need more encouragement than usual.',
        'Rules and instructions can feel frustrating.',
        'It is tempting to compare yourself with others.',
      ],
    },
    actions: {
      helps: [
        'Show someone a thing you made.',
        'Try something a little harder than last time.',
        'Spend time on what you do best.',
        'Offer to help with a real task.',
        'Join in a group activity.',
      ],
      hinders: [
        'Do one small thing at a time.',
        'Tell an adult which part feels hard.',
        'Take a break, then try again.',
        'Name one thing that went well.',
        'Do something just for the fun of it.',
      ],
    },
    questions: {
      ask: 'How does today look for my talents?',
      whether: 'Is this a good time to show my talents?',
      how: 'How can I develop my talents?',
      why: 'Why do my talents go unnoticed?',
      when: 'When will it be easier to use my talents?',
    },
  },
  relationships: {
    reasons: {
      helps: [
        'Making friends comes more easily.',
        'Friends enjoy having you around.',
        'Sharing and taking turns feel natural.',
        'A quarrel between friends is quickly forgotten.',
        'There is plenty to laugh about with friends.',
      ],
      hinders: [
        'Small quarrels with friends start more easily.',
        'You may feel shy in a group.',
        'Friends may want to do different things.',
        'A friend’s words can hurt more than was meant.',
      ],
    },
    actions: {
      helps: [
        'Invite a friend to join you.',
        'Say something kind to a friend.',
        'Include someone who is on their own.',
        'Teach a friend a game you like.',
        'Make something together with a friend.',
      ],
      hinders: [
        'Take turns choosing what to do.',
        'Tell an adult you trust if something hurts.',
        'Spend time with one good friend.',
        'Step away for a moment when you feel angry.',
        'Say sorry, or accept an apology.',
      ],
    },
    questions: {
      ask: 'How do my friendships look today?',
      whether: 'Is this a good time to make new friends?',
      how: 'How can I grow closer to my friends?',
      why: 'Why do friendships feel harder lately?',
      when: 'When will things get easier with my friends?',
    },
  },
  finance: {
    reasons: {
      helps: [
        'It is easy to enjoy what you already have.',
        'You take good care of your things.',
        'Saving something for later feels satisfying.',
        'Giving brings as much joy as getting.',
        'You choose well between one thing and another.',
      ],
      hinders: [
        'New things look very tempting.',
        'Belongings are easier to lose.',
        'What others have can seem better than yours.',
        'Hearing “not now” is harder than usual.',
      ],
    },
    actions: {
      helps: [
        'Save a little of something for later.',
        'Share something you have plenty of.',
        'Help choose something on the shopping list.',
        'Thank someone for a gift you still enjoy.',
        'Find a new use for something old.',
      ],
      hinders: [
        'Put a wish on a list, and wait.',
        'Keep your favourite things in one place.',
        'Ask an adult before buying or swapping.',
        'Rediscover something you already own.',
        'Choose one treat instead of several.',
      ],
    },
    questions: {
      ask: 'How does today look for my pocket money?',
      whether: 'Is this a good time to start saving pocket money?',
      how: 'How can I learn good habits with money?',
      why: 'Why is saving so hard lately?',
      when: 'When will saving feel easier?',
    },
  },
  investment: {
    reasons: {
      helps: [
        'Small daily efforts are adding up.',
        'You have patience for things that grow slowly.',
        'A hobby can grow into a lasting interest.',
        'It is fun to imagine what you could build.',
        'Something you began earlier is taking shape.',
      ],
      hinders: [
        'Waiting for results feels hard.',
        'It is tempting to stop halfway.',
        'A big goal can seem far away.',
        'New ideas pull you away from what you began.',
      ],
    },
    actions: {
      helps: [
        'Add one piece to something you are building.',
        'Plant something, or water what is growing.',
        'Choose a small goal for the week.',
        'Talk about something you hope to do one day.',
        'Give a favourite hobby some extra time.',
      ],
      hinders: [
        'Pick a goal you can reach before bedtime.',
        'Mark each small step on a chart.',
        'Finish one thing before starting another.',
        'Ask someone to keep you company while you try.',
        'Put a project away safely for another day.',
      ],
    },
    questions: {
      ask: 'How does today look for my long-term goals?',
      whether: 'Is this a good time to set a long-term goal?',
      how: 'How can I get closer to a long-term goal?',
      why: 'Why do long-term goals feel so far away?',
      when: 'When will it be easier to keep to a long-term goal?',
    },
  },
};
