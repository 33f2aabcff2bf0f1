import { NO_NSAID } from '../care';
import { type Complaint, FROM_1, FROM_12, sign } from '../define';
import { GENERAL } from '../signs/general';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';
import { VITAL } from '../signs/vital';

export const rash: Complaint = {
  code: 'rash',
  label: 'Boutons, problème de peau',
  synonyms:
    'éruption, rougeur, plaques, taches, démangeaisons, gratte, eczéma, varicelle, rougeole, zona, impétigo, abcès, furoncle, mycose, verrue, acné, poux, gale, ongle, fesses rouges',
  call: [VITAL.purpura, SKIN.anaphylaxis, NERVES.stiffNeck, NERVES.fontanelle],
  emergency: [
    SKIN.peeling,
    SKIN.hivesVomiting,
    SKIN.generalisedReaction,
    SKIN.spreadingFever,
    SKIN.necrosis,
    SKIN.eyelids,
    GENERAL.feverRash,
    GENERAL.tropics,
    GENERAL.kawasaki,
    GENERAL.listless,
  ],
  today: [
    SKIN.measles,
    SKIN.infected,
    SKIN.shingles,
    SKIN.tick,
    SKIN.hives,
    SKIN.newDrug,
    sign('golden-crusts', 'Croûtes jaunes ou plaies suintantes qui s’étendent', 'nhs/impetigo'),
    sign('rash-sore-throat', 'Éruption râpeuse avec fièvre et mal de gorge', 'nhs/scarlet-fever', {
      ages: FROM_1,
    }),
    SKIN.bruises,
    sign(
      'changing-mole',
      'Grain de beauté qui change ou saigne, ou plaie qui ne guérit pas',
      'unverified',
      { ages: FROM_12 }
    ),
  ],
  consultFromFeverC: 39,
  situations: { pregnant: 3, 'weak-immunity': 3 },
  advice: {
    prepare: 'Notez quand la peau a changé et les médicaments pris récemment.',
    onTheWay:
      'Photographiez la peau, et signalez l’éruption dès l’entrée : elle peut être contagieuse.',
    avoidUrgent: ['Aucune crème avant l’examen.', NO_NSAID],
    callIf: 'Des taches restent visibles sous un verre appuyé, ou les lèvres enflent.',
    care: 'Lavez à l’eau tiède, appliquez une crème hydratante sans parfum et gardez les ongles courts.',
    avoid: ['Évitez le grattage et les produits parfumés. Ne percez rien.', NO_NSAID],
    emergencyIf:
      'La peau se décolle ou la rougeur gagne vite. Taches qui restent sous un verre : appelez le 144.',
    consultIf: 'Une fièvre, du pus ou une douleur apparaît, ou rien ne s’améliore en une semaine.',
  },
};
