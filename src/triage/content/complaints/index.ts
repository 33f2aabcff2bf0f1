import { type Complaint } from '../define';
import { accident } from './accident';
import { allergy } from './allergy';
import { babyUnwell } from './baby-unwell';
import { backPain } from './back-pain';
import { bellyPain } from './belly-pain';
import { bite } from './bite';
import { bowel } from './bowel';
import { breathing } from './breathing';
import { burn } from './burn';
import { chestPain } from './chest-pain';
import { cough } from './cough';
import { diabetes } from './diabetes';
import { distress } from './distress';
import { ear } from './ear';
import { eye } from './eye';
import { faint } from './faint';
import { fatigue } from './fatigue';
import { fever } from './fever';
import { gynaecology } from './gynaecology';
import { headInjury } from './head-injury';
import { headache } from './headache';
import { heatCold } from './heat-cold';
import { limbInjury } from './limb-injury';
import { limbPain } from './limb-pain';
import { maleGenitals } from './male-genitals';
import { mouth } from './mouth';
import { nose } from './nose';
import { other } from './other';
import { palpitations } from './palpitations';
import { poison } from './poison';
import { pregnancy } from './pregnancy';
import { rash } from './rash';
import { seizure } from './seizure';
import { sexualHealth } from './sexual-health';
import { soreThroat } from './sore-throat';
import { swallowedObject } from './swallowed-object';
import { urine } from './urine';
import { vomiting } from './vomiting';
import { weakness } from './weakness';
import { wound } from './wound';

export const COMPLAINTS: readonly Complaint[] = [
  accident,
  allergy,
  babyUnwell,
  backPain,
  bellyPain,
  bite,
  bowel,
  breathing,
  burn,
  chestPain,
  cough,
  diabetes,
  distress,
  ear,
  eye,
  faint,
  fatigue,
  fever,
  gynaecology,
  headInjury,
  headache,
  heatCold,
  limbInjury,
  limbPain,
  maleGenitals,
  mouth,
  nose,
  other,
  palpitations,
  poison,
  pregnancy,
  rash,
  seizure,
  sexualHealth,
  soreThroat,
  swallowedObject,
  urine,
  vomiting,
  weakness,
  wound,
];
