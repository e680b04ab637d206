import type { Questions } from './shape';

export const de: Questions = {
  career: {
    should: 'Soll ich kündigen? | Sollte ich mich selbstständig machen?',
    when: 'Wann werde ich befördert? | wann finde ich endlich einen job',
    why: 'Warum ist mein Chef so unfair zu mir?',
  },
  relationships: {
    will: 'Kommt mein Ex zurück? | Werde ich jemals heiraten?',
    when: 'Wann lerne ich jemanden kennen? | Wann treffe ich die große Liebe?',
    should: 'Soll ich mich trennen?',
  },
  finance: {
    when: 'Wann bin ich schuldenfrei? | Wann verdiene ich mehr?',
    should: 'Soll ich einen Kredit aufnehmen?',
    why: 'Warum bin ich immer pleite?',
    outlook: 'Wie sieht es nächsten Monat finanziell aus?',
  },
  health: {
    why: 'Warum bin ich ständig müde? | Wieso schlafe ich so schlecht?',
    when: 'Wann gehen meine Rückenschmerzen weg?',
    should: 'Ist morgen ein guter Tag für die OP?',
    what_to_do: 'Wie kann ich abnehmen?',
  },
  family: {
    when: 'Wann werde ich schwanger?',
    why: 'Warum streite ich so oft mit meiner Mutter?',
    should: 'Sollen wir im Mai umziehen?',
    outlook: 'Wie wird Weihnachten mit der Familie?',
    what_to_do: 'Was kann ich gegen den Ärger mit den Schwiegereltern tun?',
  },
  education: {
    will: 'Bestehe ich die Klausur? | Bekomme ich einen Studienplatz? | Schaffe ich das Abi?',
    should: 'Soll ich eine Weiterbildung machen?',
    when: 'Wann werde ich mit der Masterarbeit fertig?',
  },
  investment: {
    should: 'Soll ich Bitcoin kaufen? | Lohnt sich jetzt ein ETF? | Sollen wir eine Wohnung kaufen?',
    when: 'Wann soll ich meine Aktien verkaufen?',
    outlook: 'Wie entwickelt sich mein Depot?',
  },
  sudden_events: {
    will: 'Gewinne ich im Lotto? | Werde ich den Prozess gewinnen? | Kommt etwas Unerwartetes auf mich zu? | Werde ich etwas erben?',
    worry: 'Droht mir ein Unfall?',
  },
};
