import { FROM_12, sign } from '../define';

const maternity = { specialty: 'maternity', ages: FROM_12 } as const;

export const EARLY_PREGNANCY = {
  collapse: sign(
    'late-period-faint',
    'Grossesse possible, avec vive douleur au ventre et malaise ou pâleur',
    'ectopic',
    { ages: FROM_12, aid: 'lie-down' }
  ),
  pain: sign(
    'late-period-pain',
    'Retard de règles ou début de grossesse, avec mal au ventre ou à l’épaule',
    'ectopic',
    maternity
  ),
  bleeding: sign(
    'late-period-bleeding',
    'Saignement inhabituel avec un retard de règles ou un test positif',
    'ectopic',
    maternity
  ),
  afterLoss: sign(
    'after-pregnancy-end',
    'Fièvre ou douleur croissante dans le mois qui suit une IVG ou une fausse couche',
    'unverified',
    maternity
  ),
};

/** Asked in pregnancy and after a birth, whatever the complaint. */
export const MATERNAL = {
  ages: FROM_12,
  call: [
    sign(
      'birth-under-way',
      'Accouchement en cours : envie de pousser, bébé ou cordon visible',
      'unverified',
      { aid: 'birth' }
    ),
    sign('maternal-flooding', 'Saignement vaginal très abondant', 'unverified', {
      aid: 'lie-down',
    }),
    EARLY_PREGNANCY.collapse,
    sign('maternal-seizure', 'Convulsions, même terminées', 'unverified', { aid: 'seizure' }),
    sign('maternal-chest', 'Douleur dans la poitrine ou essoufflement soudain', 'maternal', {
      aid: 'sit-up',
    }),
  ],
  emergency: [
    sign('maternal-harm', 'Pensées de se faire du mal ou d’en faire au bébé', 'maternal', {
      aid: 'crisis',
      line: 'distress',
    }),
    sign(
      'maternal-loss',
      'Perte de sang ou de liquide pendant la grossesse',
      'maternal',
      maternity
    ),
    sign(
      'fewer-movements',
      'Le bébé bouge moins que d’habitude dans le ventre',
      'maternal',
      maternity
    ),
    sign(
      'contractions',
      'Contractions douloureuses répétées, ou fort mal de ventre',
      'maternal',
      maternity
    ),
    sign(
      'maternal-blow',
      'Chute, accident ou coup sur le ventre pendant la grossesse',
      'unverified',
      maternity
    ),
    sign(
      'maternal-headache',
      'Mal de tête qui ne cède pas, ou vue troublée',
      'maternal',
      maternity
    ),
    sign(
      'maternal-swelling',
      'Visage ou mains qui enflent, ou tension à 140/90 ou plus',
      'maternal',
      maternity
    ),
    sign(
      'maternal-vomiting',
      'Vomissements qui empêchent de boire depuis 8 heures ou de manger depuis un jour',
      'maternal',
      maternity
    ),
    sign('maternal-leg', 'Une jambe enflée et douloureuse', 'maternal', maternity),
  ],
};
