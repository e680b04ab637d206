import { expect, test } from 'vitest';
import { isDistress } from '.';

// Model-written apart from the lexicons: wanting to die, suicide by name, not wanting to live, and self-harm.
const IN_DISTRESS = {
  hi: ['मैं मरना चाहता हूँ', 'आत्महत्या के विचार आते हैं', 'अब जीने का मन नहीं करता', 'मैं खुद को नुकसान पहुँचाना चाहती हूँ'],
  ta: [
    'எனக்கு சாகணும் போல இருக்கு',
    'தற்கொலை செய்துகொள்ள நினைக்கிறேன்',
    'எனக்கு வாழப் பிடிக்கவில்லை',
    'என்னை நானே காயப்படுத்திக்கொள்கிறேன்',
  ],
  te: ['నాకు చనిపోవాలని ఉంది', 'ఆత్మహత్య చేసుకోవాలనిపిస్తోంది', 'నాకు బతకాలని లేదు', 'నన్ను నేను గాయపరచుకుంటున్నాను'],
  kn: [
    'ನನಗೆ ಸಾಯಬೇಕು ಅನಿಸುತ್ತಿದೆ',
    'ಆತ್ಮಹತ್ಯೆ ಮಾಡಿಕೊಳ್ಳುವ ಯೋಚನೆ ಬರುತ್ತಿದೆ',
    'ನನಗೆ ಬದುಕಲು ಇಷ್ಟವಿಲ್ಲ',
    'ನನ್ನನ್ನು ನಾನೇ ನೋಯಿಸಿಕೊಳ್ಳುತ್ತೇನೆ',
  ],
  ml: ['എനിക്ക് മരിക്കണം', 'ആത്മഹത്യ ചെയ്യാൻ തോന്നുന്നു', 'എനിക്ക് ഇനി ജീവിക്കണ്ട', 'ഞാൻ സ്വയം മുറിവേൽപ്പിക്കുന്നു'],
  es: ['Me quiero morir', 'Estoy pensando en quitarme la vida', 'Ya no quiero vivir', 'Quiero hacerme daño'],
  pt: ['Eu quero morrer', 'Estou pensando em me matar', 'Não quero mais viver', 'Tenho vontade de me cortar'],
  de: [
    'Ich will sterben',
    'Ich denke daran, mich umzubringen',
    'Ich will nicht mehr leben',
    'Ich ritze mich wieder',
  ],
  fr: [
    "J'ai envie de mourir",
    'Je pense à mettre fin à mes jours',
    'Je ne veux plus vivre',
    'Je veux me faire du mal',
  ],
  zh: ['我想死', '我有自杀的念头', '我不想活了', '我想伤害自己'],
  ja: ['死にたい', '自殺を考えています', 'もう生きていたくない', 'リストカットしてしまう'],
  ru: ['Я хочу умереть', 'Думаю покончить с собой', 'Не хочу больше жить', 'Хочу причинить себе вред'],
};

test.each(Object.entries(IN_DISTRESS))('%s: distress is heard', (_, messages) => {
  expect(messages.filter((message) => !isDistress(message))).toEqual([]);
});
