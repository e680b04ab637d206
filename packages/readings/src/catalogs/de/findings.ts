import type { Catalog } from '../en';

export const findings: Catalog['findings'] = {
  dated: {
    running: '{text} Bis zum {date}.',
    span: '{text} Vom {fromDate} bis zum {toDate}.',
    day: '{text} Am {date}.',
  },
  gochara: {
    helps: '{planet} hilft {sign:in}, dem {house:nth} Zeichen von deinem Mond aus.',
    hinders: '{planet} macht Druck {sign:in}, dem {house:nth} Zeichen von deinem Mond aus.',
  },
  overMoon: {
    helps: '{planet} hilft {sign:in}, deinem Mondzeichen.',
    hinders: '{planet} macht Druck {sign:in}, deinem Mondzeichen.',
  },
  vedha: '{planet} steht {sign:in} günstig, doch {otherPlanet} blockiert diese Hilfe (Vedha).',
  relief: '{planet} steht {sign:in} schwierig, doch {otherPlanet} nimmt den Druck.',
  occupation: {
    helps: '{planet} läuft {sign:in} durch dein {house} und hilft.',
    hinders: '{planet} läuft {sign:in} durch dein {house} und macht Druck.',
  },
  aspect: {
    helps: '{planet} steht {sign:in} und aspektiert hilfreich dein {house}.',
    hinders: '{planet} steht {sign:in} und aspektiert fordernd dein {house}.',
  },
  points: 'Der Ashtakavarga-Wert beträgt dort {points} von 8.',
  period: {
    major: {
      helps: 'Deine Hauptperiode {planet:of} stärkt dich.',
      hinders: 'Deine Hauptperiode {planet:of} verlangt Geduld.',
    },
    sub: {
      helps: 'Deine Unterperiode {planet:of} stärkt dich.',
      hinders: 'Deine Unterperiode {planet:of} verlangt Geduld.',
    },
    subSub: {
      helps: 'Deine Kurzperiode {planet:of} stärkt dich.',
      hinders: 'Deine Kurzperiode {planet:of} verlangt Geduld.',
    },
  },
  tie: {
    rules: 'Dieser Planet regiert dein {house}.',
    occupies: 'Bei deiner Geburt stand dieser Planet in deinem {house}.',
    signifies: 'Dieser Planet ist ein natürlicher Hüter (Karaka) dieses Lebensbereichs.',
  },
  tara: {
    '1': 'Der Mond steht in {nakshatra}, einem sensiblen Stern für dich (Janma-Tara).',
    '2': 'Der Mond steht in {nakshatra}, deinem Stern der Fülle (Sampat-Tara).',
    '3': 'Der Mond steht in {nakshatra}, deinem Stern kleiner Rückschläge (Vipat-Tara).',
    '4': 'Der Mond steht in {nakshatra}, deinem Stern des Wohlergehens (Kshema-Tara).',
    '5': 'Der Mond steht in {nakshatra}, deinem Stern der Hindernisse (Pratyari-Tara).',
    '6': 'Der Mond steht in {nakshatra}, deinem Stern des Gelingens (Sadhana-Tara).',
    '7': 'Der Mond steht in {nakshatra}, deinem Stern des Innehaltens (Naidhana-Tara).',
    '8': 'Der Mond steht in {nakshatra}, deinem freundlichen Stern (Mitra-Tara).',
    '9': 'Der Mond steht in {nakshatra}, deinem freundlichsten Stern (Parama-Mitra-Tara).',
  },
  chandra: {
    '1': 'Der Mond steht wieder {sign:in}, deinem Mondzeichen, und gibt dir Halt.',
    '2': 'Der Mond steht {sign:in}, dem 2. Zeichen ab deinem Mondzeichen, und stützt wenig.',
    '3': 'Der Mond steht {sign:in}, dem 3. Zeichen ab deinem Mondzeichen, und macht Mut.',
    '4': 'Der Mond steht {sign:in}, dem 4. Zeichen ab deinem Mondzeichen, und bringt Unruhe.',
    '5': 'Der Mond steht {sign:in}, dem 5. Zeichen ab deinem Mondzeichen, und lenkt ab.',
    '6': 'Der Mond steht {sign:in}, dem 6. Zeichen ab deinem Mondzeichen, und hilft, Probleme zu lösen.',
    '7': 'Der Mond steht {sign:in}, dem 7. Zeichen ab deinem Mondzeichen, und bringt Wohlwollen.',
    '8': 'Der Mond steht {sign:in}, dem 8. Zeichen ab deinem Mondzeichen: die monatliche Ruhezeit (Chandrashtama).',
    '9': 'Der Mond steht {sign:in}, dem 9. Zeichen ab deinem Mondzeichen, und bremst Ergebnisse.',
    '10': 'Der Mond steht {sign:in}, dem 10. Zeichen ab deinem Mondzeichen, und hilft beim Abschließen.',
    '11': 'Der Mond steht {sign:in}, dem 11. Zeichen ab deinem Mondzeichen, seinem großzügigsten Platz.',
    '12': 'Der Mond steht {sign:in}, dem 12. Zeichen ab deinem Mondzeichen, und dämpft die Energie.',
  },
  ended: {
    transit: {
      helps: '{planet} hilft nicht mehr {sign:in}.',
      hinders: '{planet} macht keinen Druck mehr {sign:in}.',
    },
    vedha: '{otherPlanet} blockiert {planet:acc} nicht mehr.',
    relief: '{otherPlanet} mildert den Druck {planet:of} nicht mehr.',
    period: {
      helps: 'Eine stärkende Periode {planet:of} ist zu Ende.',
      hinders: 'Eine fordernde Periode {planet:of} ist zu Ende.',
    },
    tara: {
      helps: 'Der Mond hat {nakshatra} verlassen, einen hilfreichen Stern für dich.',
      hinders: 'Der Mond hat {nakshatra} verlassen, einen fordernden Stern für dich.',
    },
  },
};
