import { type Complaint, FROM_6, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { SKIN } from '../signs/skin';
import { VITAL } from '../signs/vital';

export const allergy: Complaint = {
  code: 'allergy',
  label: 'Allergie',
  synonyms:
    'réaction allergique, allergique, urticaire, rhume des foins, pollen, éternuements, yeux qui piquent, visage gonflé, œdème, anaphylaxie, cacahuète, EpiPen',
  call: [VITAL.swelling, SKIN.anaphylaxis, SKIN.adrenaline, CHEST.drooling],
  emergency: [
    SKIN.hivesVomiting,
    SKIN.knownAllergen,
    SKIN.generalisedReaction,
    CHEST.breathlessAtRest,
    CHEST.laboured,
    SKIN.peeling,
    CHEST.youngWheeze,
    CHEST.relieverFails,
    SKIN.eyelids,
  ],
  today: [
    SKIN.hives,
    SKIN.newDrug,
    sign('puffy-face', 'Visage nettement enflé', 'unverified'),
    sign('food-reaction', 'Première réaction à un aliment', 'unverified'),
    CHEST.shortOfBreath,
  ],
  advice: {
    prepare: 'Notez ce qui a pu causer la réaction, et à quelle heure.',
    onTheWay: 'Gardez le stylo d’adrénaline à portée de main, s’il y en a un.',
    avoidUrgent: 'Aucun effort. Ne comptez pas sur un antihistaminique seul.',
    callIf: 'Les lèvres ou la gorge enflent, la respiration siffle ou un malaise survient.',
    care: [
      'Éloignez la cause probable. Rincez le nez et les yeux au sérum physiologique, et rafraîchissez la peau.',
      only(FROM_6, 'Un antihistaminique conseillé en pharmacie peut soulager.'),
    ],
    avoid: 'Évitez le grattage, et ne réessayez pas le produit suspect.',
    emergencyIf: 'Des vomissements s’ajoutent aux plaques. Si la gorge enfle, appelez le 144.',
    consultIf: 'La gêne résiste au traitement, trouble le sommeil ou fait siffler la respiration.',
  },
};
