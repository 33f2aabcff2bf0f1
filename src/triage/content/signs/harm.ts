import { FROM_6, FROM_12, sign } from '../define';

const crisis = { ages: FROM_6, aid: 'crisis', line: 'distress' } as const;

export const HARM = {
  attempt: sign(
    'suicide-attempt',
    'Geste suicidaire déjà fait, ou sur le point de l’être',
    'psy',
    crisis
  ),
  overdose: sign(
    'deliberate-overdose',
    'Médicaments ou produit pris pour se faire du mal',
    'unverified',
    { ...crisis, aid: 'poison' }
  ),
  suicidal: sign('suicidal-thoughts', 'Idées de suicide ou envie de mourir', 'psy', crisis),
  selfHarm: sign('self-harm', 'Blessure que la personne s’est faite exprès', 'psy', crisis),
  psychosis: sign('voices', 'Voix, visions, idées délirantes ou agitation extrême', 'psy', crisis),
  toxic: sign('toxic-intake', 'Produit toxique avalé ou respiré, ou trop de médicaments', 'tox', {
    aid: 'poison',
    line: 'poison',
  }),
  fumes: sign(
    'fumes',
    'Malaise ou vomissements près d’un chauffage, d’un moteur ou d’un feu',
    'unverified',
    { aid: 'poison', line: 'poison' }
  ),
  battery: sign(
    'battery-or-magnet',
    'Pile bouton ou aimant peut-être avalé, ou mis dans le nez ou l’oreille',
    'swallow',
    { aid: 'battery', line: 'poison' }
  ),
  sexualAssault: sign('sexual-assault', 'Agression sexuelle subie ou soupçonnée', 'unverified', {
    aid: 'assault',
    line: 'police',
  }),
  inflicted: sign(
    'inflicted',
    'Coups ou secousses infligés par quelqu’un, même soupçonnés',
    'head',
    { line: 'police' }
  ),
  eyeSplash: sign(
    'eye-splash',
    'Produit corrosif dans l’œil : déboucheur, acide, javel, ciment…',
    'tox',
    { aid: 'eye-rinse' }
  ),
  corrosive: sign(
    'chemical-burn',
    'Peau brûlée par un produit chimique',
    'nhs/acid-and-chemical-burns',
    { aid: 'skin-rinse' }
  ),
  needle: sign(
    'used-needle',
    'Piqûre avec une aiguille usagée ces 3 derniers jours',
    'nhs/hiv-and-aids'
  ),
  withdrawal: sign(
    'withdrawal',
    'Tremblements et sueurs après l’arrêt de l’alcool ou de calmants',
    'unverified',
    { ages: FROM_12 }
  ),
  smoke: sign(
    'smoke-inhaled',
    'Fumée d’incendie respirée, ou suie dans le nez ou la bouche',
    'burn'
  ),
};
