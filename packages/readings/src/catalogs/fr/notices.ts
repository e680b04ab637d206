import type { Catalog } from '../en';

export const notices: Catalog['notices'] = {
  codeMails: {
    signIn: {
      subject: '{code} est votre code de connexion Astrology Guidance',
      opening: 'Saisissez {code} dans l’application pour vous connecter.',
    },
    alertAddress: {
      subject: '{code} confirme votre adresse pour les alertes Astrology Guidance',
      opening: 'Saisissez {code} dans l’application pour recevoir vos alertes à cette adresse.',
    },
    closing:
      'Le code est valable une fois, pendant dix minutes. Si vous ne l’avez pas demandé, ignorez ce message.',
  },
  titles: {
    risk: 'Un créneau pour un risque calculé',
    purchase: 'Un créneau pour un achat important',
    run: 'Une série de jours favorables',
    sphere: 'De bons jours pour {sphere}',
  },
  oneDay: 'Le moment est favorable le {date:day}.',
  days: 'Le moment est favorable du {fromDate:day} au {toDate:day}.',
  advice: {
    risk: 'Votre thème soutient un pas réfléchi. Vérifiez les faits et ne risquez que ce que vous pouvez perdre.',
    purchase: 'Les questions d’argent sont bien soutenues. Comparez les prix et tenez votre budget.',
    run: 'La plupart des domaines sont bien soutenus : c’est le moment de faire avancer un projet.',
    sphere: 'Votre thème soutient ce domaine : préparez votre prochaine étape.',
    minor: 'Ce sont de bons jours pour essayer du nouveau, avec un adulte de confiance.',
  },
  watching: 'Vous avez demandé à surveiller : « {wish} »',
  whose: 'Thème lu pour cette alerte : {name}.',
  mailClosing:
    'Ceci est un éclairage, pas un avis professionnel. Pour ne plus recevoir ces messages, modifiez l’alerte dans l’application Astrology Guidance.',
};
