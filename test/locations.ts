export const VARANASI = {
  lat: 25.3167,
  lon: 83.0104,
  tz: 'Asia/Kolkata',
  cityName: { hi: 'वाराणसी', en: 'Varanasi' },
};

export const TORONTO = {
  lat: 43.7064,
  lon: -79.3986,
  tz: 'America/Toronto',
  cityName: { hi: 'टोरंटो', en: 'Toronto' },
};

export const EDISON = {
  lat: 40.52,
  lon: -74.41,
  tz: 'America/New_York',
  cityName: { hi: 'एडिसन', en: 'Edison' },
};

export const TROMSO = {
  lat: 69.6489,
  lon: 18.9551,
  tz: 'Europe/Oslo',
  cityName: { hi: 'ट्रोम्सो', en: 'Tromsø' },
};
