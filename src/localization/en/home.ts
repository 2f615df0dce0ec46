export const home = {
  tiles: {
    assistant: 'Assistant',
    protocols: 'Protocols',
    hospitals: 'Hospitals',
    dosing: 'Dosing',
    narrative: 'Narrative',
    shifts: 'Shifts',
    certifications: 'Certifications',
    admin: 'Admin console',
  },
} as const;
