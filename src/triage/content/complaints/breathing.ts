import { UPRIGHT_POSITION } from '../care';
import { BABY, type Complaint, FROM_1, FROM_12, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { SKIN } from '../signs/skin';

export const breathing: Complaint = {
  code: 'breathing',
  label: 'Peine à respirer, asthme',
  synonyms:
    'respire mal, respiration, essoufflé, essoufflement, souffle court, manque d’air, siffle, sifflement, étouffe, crise d’asthme, bronchiolite, BPCO, poumons, Ventolin',
  call: [
    CHEST.withBreathless,
    CHEST.asthmaWorsening,
    SKIN.anaphylaxis,
    CHEST.stridor,
    CHEST.drooling,
    CHEST.clotLeg,
    HARM.smoke,
  ],
  emergency: [
    CHEST.breathlessAtRest,
    CHEST.laboured,
    CHEST.youngWheeze,
    CHEST.relieverFails,
    sign(
      'asthma-intensive-care',
      'Crise d’asthme, avec un séjour aux soins intensifs par le passé',
      'unverified',
      { ages: FROM_1 }
    ),
    CHEST.chronicFlare,
    CHEST.abrupt,
    sign('cannot-lie-flat', 'Manque d’air qui empêche de rester en position couchée', 'breath', {
      ages: FROM_12,
    }),
    GENERAL.refusesFeeds,
    CHEST.coughBlood,
    CHEST.racing,
    CHEST.clotRisk,
    CHEST.afterChoking,
    GENERAL.listless,
    CHEST.recentPressure,
    GENERAL.ketotic,
  ],
  alwaysConsult: 'Une gêne à respirer demande toujours un avis médical',
  situations: { 'under-3-months': 2, pregnant: 2, 'weak-immunity': 2 },
  advice: {
    prepare: 'Notez les sprays ou traitements déjà pris, avec l’heure.',
    onTheWay: [UPRIGHT_POSITION, 'Suivez le plan de crise s’il y en a un.'],
    avoidUrgent: 'Ni effort, ni fumée, ni calmant ou sirop contre la toux.',
    callIf: 'Le souffle manque de plus en plus, les lèvres bleuissent ou une somnolence apparaît.',
    care: [
      'Poursuivez le traitement prescrit et aérez la pièce.',
      only(BABY, 'Rincez son nez au sérum physiologique avant les repas.'),
    ],
    avoid: 'Ni effort, ni fumée, ni sirop contre la toux.',
    emergencyIf:
      'Le souffle manque au repos, la respiration s’accélère ou le traitement n’agit plus.',
  },
};
