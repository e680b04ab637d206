import type { Catalog } from '../en';

export const minors: Catalog['minors'] = {
  career: {
    reasons: {
      helps: [
        'Andere sehen leicht, was du kannst.',
        'Du möchtest vieles allein schaffen.',
        'Einsatz in der Schule oder beim Spielen bringt dich sichtbar weiter.',
        'Zuspruch von Erwachsenen bewirkt viel.',
        'Vielleicht entdeckst du etwas, das dir liegt.',
      ],
      hinders: [
        'Aufgaben können größer wirken, als sie sind.',
        'Du brauchst vielleicht mehr Zuspruch als sonst.',
        'Regeln und Anweisungen können nerven.',
        'Du vergleichst dich leicht mit anderen.',
      ],
    },
    actions: {
      helps: [
        'Zeig jemandem etwas Selbstgemachtes.',
        'Versuch etwas, das ein bisschen schwerer ist als zuletzt.',
        'Nimm dir Zeit für das, was du am besten kannst.',
        'Biete bei einer echten Aufgabe deine Hilfe an.',
        'Mach in einer Gruppe mit.',
      ],
      hinders: [
        'Mach eine kleine Sache nach der anderen.',
        'Sag einem Erwachsenen, was dir schwerfällt.',
        'Mach Pause und versuch es dann noch einmal.',
        'Nenne eine Sache, die gut lief.',
        'Mach etwas einfach nur zum Spaß.',
      ],
    },
    questions: {
      ask: 'Wie steht es heute um meine Talente?',
      whether: 'Ist jetzt eine gute Zeit, meine Talente zu zeigen?',
      how: 'Wie kann ich meine Talente entfalten?',
      why: 'Warum bemerkt niemand meine Talente?',
      when: 'Wann kann ich meine Talente leichter nutzen?',
    },
  },
  relationships: {
    reasons: {
      helps: [
        'Freundschaften entstehen leichter.',
        'Andere haben dich gern dabei.',
        'Teilen und Abwechseln fällt dir leicht.',
        'Ein Streit unter Freunden ist schnell vergessen.',
        'Mit Freunden gibt es viel zu lachen.',
      ],
      hinders: [
        'Kleine Streitereien entstehen schneller.',
        'In der Gruppe bist du vielleicht schüchtern.',
        'Deine Freunde wollen vielleicht etwas anderes als du.',
        'Worte von Freunden können mehr wehtun als gewollt.',
      ],
    },
    actions: {
      helps: [
        'Lade jemanden zum Mitmachen ein.',
        'Sag jemandem, den du magst, etwas Nettes.',
        'Hol jemanden dazu, der allein ist.',
        'Bring jemandem ein Spiel bei, das du magst.',
        'Bastle etwas mit Freunden.',
      ],
      hinders: [
        'Wechselt euch beim Aussuchen ab.',
        'Sag einem vertrauten Erwachsenen, wenn dich etwas verletzt.',
        'Verbring Zeit mit jemandem, den du sehr magst.',
        'Geh kurz weg, wenn du wütend bist.',
        'Entschuldige dich oder nimm eine Entschuldigung an.',
      ],
    },
    questions: {
      ask: 'Wie steht es heute um meine Freundschaften?',
      whether: 'Ist jetzt eine gute Zeit für neue Freundschaften?',
      how: 'Wie kann ich meine Freundschaften vertiefen?',
      why: 'Warum sind Freundschaften gerade schwieriger?',
      when: 'Wann wird es in meinen Freundschaften leichter?',
    },
  },
  finance: {
    reasons: {
      helps: [
        'Du freust dich leicht an dem, was du hast.',
        'Du passt gut auf deine Sachen auf.',
        'Etwas für später aufzuheben fühlt sich gut an.',
        'Schenken macht so viel Freude wie Bekommen.',
        'Du wählst gut zwischen zwei Dingen.',
      ],
      hinders: [
        'Neue Sachen sind sehr verlockend.',
        'Sachen gehen leichter verloren.',
        'Was andere haben, wirkt schnell besser.',
        'Ein „jetzt nicht“ ist schwerer auszuhalten als sonst.',
      ],
    },
    actions: {
      helps: [
        'Heb ein bisschen für später auf.',
        'Teile etwas, wovon du viel hast.',
        'Hilf mit, etwas für den Einkauf auszusuchen.',
        'Bedanke dich für ein Geschenk, das dich noch freut.',
        'Mach aus etwas Altem etwas Neues.',
      ],
      hinders: [
        'Schreib einen Wunsch auf und warte ab.',
        'Bewahre deine Lieblingssachen an einem Ort auf.',
        'Frag einen Erwachsenen, bevor du kaufst oder tauschst.',
        'Entdecke etwas wieder, das du schon hast.',
        'Such dir eine Kleinigkeit aus statt mehrerer.',
      ],
    },
    questions: {
      ask: 'Wie steht es heute um mein Taschengeld?',
      whether: 'Ist jetzt eine gute Zeit, Taschengeld zu sparen?',
      how: 'Wie kann ich gut mit Geld umgehen?',
      why: 'Warum fällt mir Sparen gerade so schwer?',
      when: 'Wann fällt mir Sparen leichter?',
    },
  },
  investment: {
    reasons: {
      helps: [
        'Kleine tägliche Schritte summieren sich.',
        'Du hast Geduld für Dinge, die langsam wachsen.',
        'Aus einem Hobby kann etwas Bleibendes werden.',
        'Es macht Spaß, dir auszumalen, was du bauen könntest.',
        'Etwas, das du begonnen hast, nimmt Form an.',
      ],
      hinders: [
        'Auf Ergebnisse zu warten fällt schwer.',
        'Du möchtest vielleicht mittendrin aufhören.',
        'Ein großes Ziel kann weit weg wirken.',
        'Neue Ideen lenken dich vom Angefangenen ab.',
      ],
    },
    actions: {
      helps: [
        'Bau an etwas ein Stück weiter.',
        'Pflanze etwas oder gieß, was schon wächst.',
        'Such dir ein kleines Ziel für die Woche.',
        'Erzähl, was du eines Tages machen möchtest.',
        'Nimm dir mehr Zeit für dein Lieblingshobby.',
      ],
      hinders: [
        'Wähle ein Ziel, das du bis zum Abend schaffst.',
        'Hake jeden kleinen Schritt auf einer Liste ab.',
        'Beende eine Sache, bevor du die nächste anfängst.',
        'Bitte jemanden, dir dabei Gesellschaft zu leisten.',
        'Heb ein Projekt gut für einen anderen Tag auf.',
      ],
    },
    questions: {
      ask: 'Wie steht es heute um meine langfristigen Ziele?',
      whether: 'Ist jetzt eine gute Zeit für ein langfristiges Ziel?',
      how: 'Wie kann ich einem langfristigen Ziel näherkommen?',
      why: 'Warum wirken langfristige Ziele so fern?',
      when: 'Wann bleibe ich leichter an einem langfristigen Ziel dran?',
    },
  },
};
