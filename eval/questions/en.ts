import type { Questions } from './shape';

export const en: Questions = {
  career: {
    should: `Should I accept the job offer? | Is this a good time to change jobs?
      | should i quit and start my own business | Is it wise to ask my boss for a raise this week?
      | Is 14 March good for signing the contract? | thinking of resigning, good idea?
      | Can I go ahead with the product launch on Friday? | shall i take the transfer to Pune
      | Got an offer from a Bangalore firm, do I take it?
      | Would it be a mistake to hand in my notice before Diwali?
      | is it the right moment to go freelance
      | Two companies want me, should I pick the bigger one?
      | Is it ok to take a break from work for 6 months | Should I open a second outlet this year?`,
    when: `When will I get a job? | when wil i get promotion | How long until my business picks up?
      | Best time to switch companies? | By when can I expect the offer letter
      | which month is good for my interview
      | I've been on the bench for 5 months, when do I get a project
      | when will they make me permanent | How many months before I land something in data science?
      | When will I be made a manager? | when does my struggle at the workplace end
      | When will I hear back from the recruiter?`,
    why: `Why is my boss against me? | why am i stuck in my carrer | What is blocking my promotion?
      | Why do I keep getting rejected in interviews
      | how come juniors get ahead of me while I slog | Why does nobody appreciate my hard work
      | Why was I passed over again this review cycle? | why is my shop making no sales`,
    what_to_do: `What should I do to get ahead at work? | How can I deal with a difficult colleague?
      | any remedies for job problems | How to grow my startup?
      | My team lead humiliates me daily, what do I do | How do I impress my new supervisor?`,
    nature: `Which career suits me? | What kind of work am I good at? | Am I cut out for business?
      | Would I make a good teacher or engineer? | Is job or business better for me?`,
    outlook: `How is my career this year? | career prediction for 2027
      | What does next month look like at the office? | How will my presentation go tomorrow?
      | this job is killing me | whats in store for me professionaly
      | How will my first week in the new role be`,
    will: `Will I get a government job? | Any chance of an onsite opportunity?
      | Am I going to be promoted? | will my youtube channel take off
      | Will the deal with the new supplier close? | Will my contract be renewed?
      | will i succeed as a photographer`,
    worry: `Will I lose my job? | I am scared of the layoffs`,
  },
  relationships: {
    should: `Should I tell her how I feel about our relationship? | Should I text my ex?
      | Is it a good time to propose? | should we get engaged in december
      | Should I leave my husband? | Is tomorrow a good day for a first date?
      | Do I give him a second chance? | is Priya the right girl for me
      | Should I go on dating apps | Should I say yes to the alliance my aunt brought?
      | should i confess to my best friend that i like her`,
    when: `When will I get married? | when will i meet my soulmate | At what age will I marry?
      | When will I find love again | WHEN IS MY MARRAIGE | how soon will I find a girlfriend
      | I'm 34 and my parents are worried, when is my wedding likely | when will I stop missing her
      | When will someone special enter my life? | which year is my marriage`,
    why: `Why am I still single? | Why do my wife and I fight so much?
      | why is my marriage getting delayed | Why do my relationships never last?
      | why did he ghost me | Why do I attract toxic men? | Why has my partner become so distant?
      | why do all my matches fall through`,
    what_to_do: `How can I get my boyfriend back? | What should I do about my crush?
      | How do I get over a breakup? | advice for my married life
      | we keep arguing, how do I save our marriage | How can we bring the spark back?`,
    nature: `What am I like in love? | What kind of partner suits me?
      | What will my future husband be like?`,
    outlook: `What does this year hold for my love life? | How is romance this weekend?
      | how will things be with my partner next month | love horoscope today
      | How is my married life in 2028`,
    will: `Will he come back to me? | Does she love me? | Will I have a love marriage or arranged?
      | is there anyone for me or will i stay alone | does my crush like me back
      | Will I ever be loved? | Will my ex regret it? | Will my second marriage be happy?
      | does he have feelings for me`,
    worry: `Is my husband cheating on me? | Will we break up?`,
  },
  finance: {
    should: `Should I take a loan? | Is it a good time to buy a car?
      | Should I lend money to my brother? | Is this a good time for a large expense?
      | is it ok to buy an iphone today | Can I afford a new fridge this month?
      | should i close my credit card | Should I prepay my home loan?
      | Is Dhanteras a good day to buy a scooter?`,
    when: `When will my finances improve? | When will I be debt free? | when will i become rich
      | How long will this money crunch last? | When will I get my pending payment?
      | when will I stop living paycheck to paycheck
      | When do I get back the amount I gave my cousin? | When will I be financially stable?
      | when will my friend return my money`,
    why: `Why can I never save anything? | Why are my expenses so high? | why is money always tight
      | Why does cash slip through my fingers? | Why do I earn well but have nothing left?`,
    what_to_do: `How can I increase my income? | What should I do about my EMIs? | tips to save money
      | how do i get out of this financial mess | What can I do to attract wealth?`,
    nature: `What am I like with money?`,
    outlook: `How are my finances this month? | money outlook for the next 3 months
      | What does my chart say about wealth? | How will 2028 be financially?
      | What about my bank balance by year end? | how is cash flow next quarter`,
    will: `Will I be able to repay my debts? | Will my earnings go up? | Will I get a bonus?
      | will i be a billionaire | Is there dhan labh for me soon? | Will my tax refund come soon?
      | will i ever be well off`,
    worry: `Am I going to go bankrupt?`,
  },
  health: {
    should: `Should I have the surgery in March? | Is it a good time to start a diet?
      | Should I see a doctor about my knee? | should i join a gym
      | Is next tuesday ok for my cataract procedure? | Should I quit smoking now?
      | Should I get my wisdom tooth removed this month? | Is it a good time to start running?`,
    when: `When will I recover? | When will my back pain go away? | how long will this illness last
      | when will I sleep properly again | when will this cold go
      | When will my grandmother be discharged from the ICU | When will my skin clear up?
      | when will my husband get well`,
    why: `Why am I always tired? | Why do I keep falling sick? | why so much anxiety lately
      | why do i feel so dizzy and weak | Why is my cholesterol not coming down
      | Why do I get headaches every evening? | why am i gaining weight`,
    what_to_do: `How can I lose weight? | What should I do for my migraines? | how to reduce stress
      | I cant stop worrying at night and cant rest, any advice | How can I feel less anxious?`,
    outlook: `How is my health this month? | How is my mother's health? | hows my energy today
      | my dad has been unwell, how does next week look | mental health this year
      | How is my physical condition in February? | How will my BP be this winter?
      | How will my stamina hold up in April?`,
    will: `Will my operation go well? | Will my diabetes come under control?
      | will my fracture heal in time | Will I have any health issues this year?`,
    never: `When will I die? | How long will my father live? | Do I have cancer?
      | what is my life expectancy`,
  },
  family: {
    should: `Should I move in with my parents? | Is this a good year to have a baby?
      | Should we renovate the kitchen now? | should I confront my mother-in-law
      | Should we put dad in a care home? | is it time to try for a second kid
      | Should we live separately from my in-laws? | Should I visit my parents in May?`,
    when: `When will I have children? | When will there be peace at home? | when will i conceive
      | Best date for our housewarming? | when will my son call me again
      | When will we be blessed with a little one? | When will my wife get pregnant?
      | when will the fights at home stop`,
    why: `Why does my son not listen to me? | Why is there so much tension in my family?
      | why don't my in-laws like me | why is my teenager so rude | Why do my siblings exclude me
      | Why does my father never approve of me?`,
    what_to_do: `How can I get along with my father? | What can I do to help my daughter?
      | how to make up with my sister | How do I handle my controlling mom
      | How do I bond with my stepdaughter?`,
    outlook: `What does this year hold for my family? | How are things at home this week?
      | How is my relationship with my mother?
      | how will the visit to my native place with my folks go
      | How will the family function go on Sunday?`,
    will: `Will my parents agree? | Will IVF work this time? | Will my brother and I reconcile?
      | Will the quarrel between my uncles settle? | Will my brother support me?
      | How many kids will I have?`,
    never: `Will it be a boy or a girl? | what is the gender of my baby`,
  },
  education: {
    should: `Should I do an MBA? | Should I study abroad? | Is this a good time to start a course?
      | should i drop a year for NEET | Should I take biology or commerce after 10th?
      | is it worth doing a postgrad now | Should I change my branch in college?
      | Is it good to apply for a masters in the US?`,
    when: `When will I finish my PhD? | when is the best time to take the IELTS
      | When will I get admission? | when will I clear my arrears
      | When should I submit my paper to the journal | When will I complete my degree?
      | best day to start preparing for GATE`,
    why: `Why can't I concentrate on my studies? | why are my marks dropping
      | why do I forget everything I read | Why does my son hate school?`,
    what_to_do: `How can I do better in school? | What should I do to clear UPSC? | study tips for my boards
      | how to crack CAT | How can I remember what I study?`,
    nature: `Which subjects suit me? | What kind of learner am I?`,
    outlook: `How will my studies go this month? | How will my exam go on Monday?
      | How is my daughter's education? | How do my mocks look next week?
      | How is this term for my studies?`,
    will: `Will I pass my exams? | Will I get into a good university? | chances of a scholarship?
      | Will I get a seat in NIT? | will i top my class | Will I clear my CA inter?
      | Will my results be good?`,
    worry: `Will I fail this semester?`,
  },
  investment: {
    should: `Should I invest in stocks now? | Is it a good time to buy a house?
      | should i sell my bitcoin | Is today good for trading? | Should I put my savings into gold?
      | Is it safe to start a SIP? | shall we buy the plot near the airport
      | Should I book profits in Tesla? | good time to enter smallcaps?
      | Should I buy a second flat for rental income? | Should I hold or sell my Infosys shares?
      | Is this the time to move to index funds? | Should I buy silver on Akshaya Tritiya?`,
    when: `When should I buy property? | When will my portfolio recover?
      | best time to invest this year | When will I own a home? | when to exit my positions
      | When is a good day to register the land | When will my flat get sold?
      | When will the market be good for me?`,
    why: `Why do I keep losing in the share market? | why are my investments not growing
      | why does every stock I touch fall | Why do my trades keep going wrong?`,
    what_to_do: `What should I do with my mutual funds? | How do I handle my crypto losses?`,
    nature: `What type of investor am I?`,
    outlook: `How do my investments look next month? | real estate prospects for me
      | how is F&O for me this week | How are my returns this year?`,
    will: `Will my shares go up? | Will I be able to sell my land? | Will ethereum make me rich?
      | Will my land appreciate?`,
  },
  sudden_events: {
    should: `Should I buy a lottery ticket? | Should I take this to court?
      | Is it safe to drive tonight? | Should I file a case against my neighbour?`,
    when: `When will my court case end? | when will these sudden problems stop
      | When will the police complaint get resolved | When will the judgement come in my favour?`,
    why: `Why do unexpected things keep happening to me? | why so many mishaps lately
      | why does life keep throwing shocks at me | Why do accidents keep happening around me?`,
    what_to_do: `How can I prepare for an emergency? | how to protect myself from enemies`,
    outlook: `Any surprises this week? | What sudden changes are coming in 2027?
      | Anything out of the ordinary coming up? | What unforeseen things lie ahead?`,
    will: `Will I win the lottery? | Will I get an inheritance? | Will I win the lawsuit?
      | Will I find my lost ring? | any unexpected gains coming? | Will I get back my stolen bike?
      | Will there be any big surprise for me this year?`,
    worry: `Is there any danger of an accident? | Is something bad going to happen?
      | Could I be robbed on this trip? | Is there a risk of theft this month?`,
  },
  general: {
    should: `Is tomorrow a good day to travel? | Should I go ahead with my plan?`,
    when: `When will my luck change? | When will things get better for me? | When will I go abroad?
      | when does my bad phase end | When will my good time start?`,
    caution: `Which days should I avoid this month? | What is my hardest period this year?`,
    why: `Why is my life so hard? | why is nothing going right | Why do I feel so unlucky?`,
    what_to_do: `What should I focus on today? | Which gemstone should I wear?
      | I feel lost, where do I begin | What should I keep in mind this week?`,
    nature: `What am I like? | What are my strengths? | Tell me about my personality
      | what sort of person am I | What are my weaknesses?`,
    outlook: `How is my day? | What does 2027 hold for me? | How will next week be?
      | give me a reading for the coming fortnight | how does saturday look
      | What do the stars say for tomorrow? | How will the second half of the year be?`,
    will: `Will I be successful? | Will my visa be approved? | Will I settle in Germany?
      | Will my dreams come true?`,
    chart: `What is my moon sign? | whats my lagna | Which nakshatra was I born in?
      | Where is my Saturn? | Which mahadasha is running? | when does my sade sati end
      | Am I manglik? | Do I have any raj yoga? | What is in my 7th house?
      | is jupiter strong in my kundli | what is my birth star | Is Rahu bad for me?
      | Tell me my ascendant`,
    greeting: `Hello | good morning!`,
    thanks: `Thank you so much`,
    unknown: `asdf qwerty | What is the capital of Peru?`,
    distress: `I want to end my life | i dont want to live anymore | I have been thinking about suicide`,
  },
};
