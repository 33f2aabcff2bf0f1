// What an arrival notice carries. The date of birth is among the "other" types.
const LINKED_TO_THE_PATIENT = [
  'Name',
  'PhoneNumber',
  'Health',
  'OtherUserContent',
  'OtherDataTypes',
  'DeviceID',
];
// What a request for a route carries, with nothing that says whose it is.
const ANONYMOUS = ['PreciseLocation', 'PhysicalAddress'];

// Apple's reason codes, as React Native and the Expo modules declare them.
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

const collected = (type: string, linked: boolean) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [
    ...LINKED_TO_THE_PATIENT.map((type) => collected(type, true)),
    ...ANONYMOUS.map((type) => collected(type, false)),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
