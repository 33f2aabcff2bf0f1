import { DEPARTMENTS } from './test-departments';

export const PERSON = {
  firstName: 'Zoé',
  lastName: 'O’Brien-Müller',
  birthDate: '1990-02-15',
  phone: '+41791234567',
};

export function aDraft(patient = {}, fields = {}) {
  return {
    department: DEPARTMENTS[0],
    patientType: 'adult',
    patient: { ...PERSON, note: 'Besoin d’un fauteuil roulant', ...patient },
    etaMinutes: 20,
    travelMode: 'car',
    ...fields,
  };
}

export function anAssessment(id = '0b6e2f0c-54a1-4c0e-9f5b-2f1d3c4b5a69') {
  return {
    id,
    createdAt: '2027-01-07T02:00:00.000Z',
    contentVersion: '1',
    patientType: 'adult',
    ageBand: 'adult',
    complaintCode: 'belly',
    answers: [{ questionId: 'pain', value: 9 }],
    painScore: 9,
    level: 2,
    adviceId: 'belly.2',
    reasons: ['Douleur à 9 sur 10'],
    saved: false,
  };
}
