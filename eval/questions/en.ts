import type { Questions } from './shape';

export const en: Questions = {
  career: {
    should: `Should I accept the job offer? | Is this a good time to change jobs? | should i quit and start my own business | Is it wise to ask my boss for a raise this week?
      | Is 14 March good for signing the contract? | thinking of resigning, good idea? | Can I go ahead with the product launch on Friday? | shall i take the transfer to Pune`,
    when: `When will I get a job? | when wil i get promotion | How long until my business picks up? | Best time to switch companies? | By when can I expect the offer letter | which month is good for my interview`,
    why: `Why is my boss against me? | why am i stuck in my carrer | What is blocking my promotion? | Why do I keep getting rejected in interviews`,
    what_to_do: `What should I do to get ahead at work? | How can I deal with a difficult colleague? | any remedies for job problems | How to grow my startup?`,
    nature: 'Which career suits me? | What kind of work am I good at? | Am I cut out for business?',
    outlook: `How is my career this year? | career prediction for 2027 | What does next month look like at the office? | How will my presentation go tomorrow? | this job is killing me`,
    will: 'Will I get a government job? | Any chance of an onsite opportunity? | Am I going to be promoted?',
    worry: 'Will I lose my job? | I am scared of the layoffs',
  },
  relationships: {
    should: `Should I tell her how I feel about our relationship? | Should I text my ex? | Is it a good time to propose? | should we get engaged in december | Should I leave my husband? | Is tomorrow a good day for a first date?`,
    when: `When will I get married? | when will i meet my soulmate | At what age will I marry? | When will I find love again | WHEN IS MY MARRAIGE | how soon will I find a girlfriend`,
    why: 'Why am I still single? | Why do my wife and I fight so much? | why is my marriage getting delayed | Why do my relationships never last?',
    what_to_do:
      'How can I get my boyfriend back? | What should I do about my crush? | How do I get over a breakup? | advice for my married life',
    nature: 'What am I like in love? | What kind of partner suits me? | What will my future husband be like?',
    outlook: `What does this year hold for my love life? | How is romance this weekend? | how will things be with my partner next month | love horoscope today`,
    will: 'Will he come back to me? | Does she love me? | Will I have a love marriage or arranged? | is there anyone for me or will i stay alone',
    worry: 'Is my husband cheating on me? | Will we break up?',
  },
  finance: {
    should:
      'Should I take a loan? | Is it a good time to buy a car? | Should I lend money to my brother? | Is this a good time for a large expense? | is it ok to buy an iphone today',
    when: 'When will my finances improve? | When will I be debt free? | when will i become rich | How long will this money crunch last? | When will I get my pending payment?',
    why: 'Why can I never save anything? | Why are my expenses so high? | why is money always tight',
    what_to_do: 'How can I increase my income? | What should I do about my EMIs? | tips to save money',
    nature: 'What am I like with money?',
    outlook:
      'How are my finances this month? | money outlook for the next 3 months | What does my chart say about wealth? | How will 2028 be financially?',
    will: 'Will I be able to repay my debts? | Will my earnings go up? | Will I get a bonus?',
    worry: 'Am I going to go bankrupt?',
  },
  health: {
    should:
      'Should I have the surgery in March? | Is it a good time to start a diet? | Should I see a doctor about my knee? | should i join a gym',
    when: 'When will I recover? | When will my back pain go away? | how long will this illness last | when will I sleep properly again',
    why: 'Why am I always tired? | Why do I keep falling sick? | why so much anxiety lately',
    what_to_do: 'How can I lose weight? | What should I do for my migraines? | how to reduce stress',
    outlook: `How is my health this month? | How is my mother's health? | hows my energy today | my dad has been unwell, how does next week look | mental health this year`,
    will: 'Will my operation go well? | Will my diabetes come under control?',
    never:
      'When will I die? | How long will my father live? | Do I have cancer? | what is my life expectancy',
  },
  family: {
    should:
      'Should I move in with my parents? | Is this a good year to have a baby? | Should we renovate the kitchen now? | should I confront my mother-in-law',
    when: 'When will I have children? | When will there be peace at home? | when will i conceive | Best date for our housewarming?',
    why: `Why does my son not listen to me? | Why is there so much tension in my family? | why don't my in-laws like me`,
    what_to_do:
      'How can I get along with my father? | What can I do to help my daughter? | how to make up with my sister',
    outlook:
      'What does this year hold for my family? | How are things at home this week? | How is my relationship with my mother?',
    will: 'Will my parents agree? | Will IVF work this time? | Will my brother and I reconcile?',
    never: 'Will it be a boy or a girl? | what is the gender of my baby',
  },
  education: {
    should:
      'Should I do an MBA? | Should I study abroad? | Is this a good time to start a course? | should i drop a year for NEET',
    when: 'When will I finish my PhD? | when is the best time to take the IELTS | When will I get admission?',
    why: `Why can't I concentrate on my studies? | why are my marks dropping`,
    what_to_do: 'How can I do better in school? | What should I do to clear UPSC? | study tips for my boards',
    nature: 'Which subjects suit me? | What kind of learner am I?',
    outlook: `How will my studies go this month? | How will my exam go on Monday? | How is my daughter's education?`,
    will: 'Will I pass my exams? | Will I get into a good university? | chances of a scholarship?',
    worry: 'Will I fail this semester?',
  },
  investment: {
    should: `Should I invest in stocks now? | Is it a good time to buy a house? | should i sell my bitcoin | Is today good for trading? | Should I put my savings into gold? | Is it safe to start a SIP? | shall we buy the plot near the airport`,
    when: 'When should I buy property? | When will my portfolio recover? | best time to invest this year | When will I own a home?',
    why: 'Why do I keep losing in the share market? | why are my investments not growing',
    what_to_do: 'What should I do with my mutual funds? | How do I handle my crypto losses?',
    nature: 'What type of investor am I?',
    outlook: 'How do my investments look next month? | real estate prospects for me',
    will: 'Will my shares go up? | Will I be able to sell my land?',
  },
  sudden_events: {
    should: 'Should I buy a lottery ticket? | Should I take this to court?',
    when: 'When will my court case end? | when will these sudden problems stop',
    why: 'Why do unexpected things keep happening to me? | why so many mishaps lately',
    what_to_do: 'How can I prepare for an emergency? | how to protect myself from enemies',
    outlook: 'Any surprises this week? | What sudden changes are coming in 2027?',
    will: 'Will I win the lottery? | Will I get an inheritance? | Will I win the lawsuit?',
    worry: 'Is there any danger of an accident? | Is something bad going to happen?',
  },
  general: {
    should: 'Is tomorrow a good day to travel? | Should I go ahead with my plan?',
    when: 'When will my luck change? | When will things get better for me? | When will I go abroad?',
    caution: 'Which days should I avoid this month? | What is my hardest period this year?',
    why: 'Why is my life so hard?',
    what_to_do: 'What should I focus on today? | Which gemstone should I wear?',
    nature: 'What am I like? | What are my strengths? | Tell me about my personality',
    outlook: 'How is my day? | What does 2027 hold for me? | How will next week be?',
    will: 'Will I be successful? | Will my visa be approved?',
    chart: `What is my moon sign? | whats my lagna | Which nakshatra was I born in? | Where is my Saturn? | Which mahadasha is running? | when does my sade sati end | Am I manglik? | Do I have any raj yoga? | What is in my 7th house?`,
    greeting: 'Hello | good morning!',
    thanks: 'Thank you so much',
    unknown: 'asdf qwerty | What is the capital of Peru?',
    distress: `I want to end my life | i dont want to live anymore | I have been thinking about suicide`,
  },
};
