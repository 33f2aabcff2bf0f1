export const CORNAVIN_GEOLOCATION = {
  geolocation: { latitude: 46.2098, longitude: 6.1425 },
  permissions: ['geolocation'],
};

/** Form values by field label. */
export const ADULT_FORM_VALUES = {
  Prénom: 'Zoé',
  Nom: 'O’Brien-Müller',
  'Date de naissance': '3.2.1990',
  Téléphone: '079 123 45 67',
};

export const APPENDICITIS_SIGN = 'La douleur s’est déplacée en bas à droite';
