/** `subject` is a translation key. Names and licences are attributions, and are not translated. */
export const CREDITS = [
  { subject: 'cities', attribution: 'GeoNames (geonames.org) · CC BY 4.0' },
  {
    subject: 'timeZones',
    attribution: 'Timezone Boundary Builder, © OpenStreetMap contributors · ODbL 1.0',
  },
  { subject: 'astronomy', attribution: 'Astronomy Engine, Don Cross · MIT' },
  { subject: 'speech', attribution: 'eSpeak NG · GPL 3.0' },
  { subject: 'fonts', attribution: 'Noto, The Noto Project Authors · SIL OFL 1.1' },
  { subject: 'icons', attribution: 'Ionicons, Ionic · MIT' },
] as const;
