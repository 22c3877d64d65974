import { readdirSync, readFileSync } from 'node:fs';

/** Returns the fields of each line, preceded by the code in its `[section]` header. */
function readRows(fileName) {
  const lines = readFileSync(new URL(fileName, import.meta.url), 'utf8').split(/\r?\n/);
  const rows = [];
  let sectionCode;
  for (const line of lines) {
    if (line.startsWith('[')) sectionCode = line.slice(1, -1);
    else if (line !== '' && !line.startsWith('#')) rows.push([sectionCode, ...line.split('|')]);
  }
  return rows;
}

export const CITY_NAMES = readRows('city-names.txt').map(
  ([areaCode, name, hindiName, aliases]) => ({
    areaCode,
    name,
    hindiName,
    aliases: aliases?.split(',') ?? [],
  }),
);

export const CITY_CORRECTIONS = readRows('city-corrections.txt').map(
  ([areaCode, name, population, lat, lon]) => ({
    areaCode,
    name,
    population: Number(population),
    position: lat && { lat: Number(lat), lon: Number(lon) },
  }),
);

export const REGION_NAMES = readRows('region-names.txt').map(
  ([countryCode, abbreviation, name, hindiName]) => ({
    code: `${countryCode}-${abbreviation}`,
    countryCode,
    abbreviation,
    name,
    hindiName,
  }),
);

export function findListedRegion({ countryCode, regionName }) {
  return REGION_NAMES.find(
    (region) => region.countryCode === countryCode && region.name === regionName,
  );
}

/** Each line is `GeoNames name|Hindi name`, under the code of an Indian state or of a country. */
const HINDI_NAMES = new Map(
  readdirSync(new URL('hindi-names', import.meta.url))
    .flatMap((fileName) => readRows(`hindi-names/${fileName}`))
    .map(([areaCode, name, hindiName]) => [`${areaCode}|${name}`, hindiName]),
);

/** `name` is that of `city` or of its region. */
export function getHindiName(city, name) {
  const areaCode = city.countryCode === 'IN' ? findListedRegion(city).code : city.countryCode;
  const hindiName = HINDI_NAMES.get(`${areaCode}|${name}`);
  if (!hindiName) throw new Error(`no file in hindi-names/ lists "${name}" under [${areaCode}]`);
  return hindiName;
}

/** Replaces or adds to the CLDR names, where those are not the ones in everyday use. */
const COUNTRY_OVERRIDES = {
  AE: { aliases: ['UAE'] },
  GB: { hi: 'ब्रिटेन', aliases: ['UK', 'Britain', 'England', 'Scotland', 'Wales', 'इंग्लैंड'] },
  HK: { en: 'Hong Kong', hi: 'हांगकांग' },
  IN: { aliases: ['Bharat'] },
  MM: { en: 'Myanmar', hi: 'म्यांमार', aliases: ['Burma'] },
  MO: { en: 'Macao', hi: 'मकाऊ' },
  NL: { aliases: ['Holland'] },
  US: { hi: 'अमेरिका', aliases: ['US', 'USA', 'America'] },
};

const englishCountryNames = new Intl.DisplayNames('en', { type: 'region' });
const hindiCountryNames = new Intl.DisplayNames('hi', { type: 'region' });

export function getCountryNames(countryCode) {
  return {
    en: englishCountryNames.of(countryCode).replace('&', 'and'),
    hi: hindiCountryNames.of(countryCode),
    aliases: [],
    ...COUNTRY_OVERRIDES[countryCode],
  };
}
