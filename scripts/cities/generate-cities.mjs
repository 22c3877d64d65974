// Writes assets/data/cities.gen.txt, in the format declared in src/features/location/city-list.ts.
import { writeFileSync } from 'node:fs';

import { find as findTimeZones } from 'geo-tz/all';

import { isNearby, isSameCity, readGeonamesCities } from './geonames.mjs';
import {
  CITY_CORRECTIONS,
  CITY_NAMES,
  findListedRegion,
  getCountryNames,
  getHindiName,
  REGION_NAMES,
} from './name-lists.mjs';

const OUTPUT_URL = new URL('../../assets/data/cities.gen.txt', import.meta.url);

/** Zones that an old phone's time zone database lacks, and older zones with the same rules. */
const COMPATIBLE_TIME_ZONES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Ushuaia',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
};

function sortByPopulation(cities) {
  return cities.toSorted((left, right) => right.population - left.population);
}

/** `areaCode` is a country code, or a region code such as IN-UP. */
function findMostPopulousCity(cities, areaCode, names) {
  const [city] = sortByPopulation(
    cities
      .filter(({ name, aliases }) => [name, ...aliases].some((text) => names.includes(text)))
      .filter((match) => [match.countryCode, findListedRegion(match)?.code].includes(areaCode)),
  );
  if (!city) throw new Error(`no city in ${areaCode} is named ${names.join(' or ')}`);
  return city;
}

function applyCorrections(cities) {
  for (const { areaCode, name, population, position } of CITY_CORRECTIONS) {
    if (!position) {
      findMostPopulousCity(cities, areaCode, [name]).population = population;
      continue;
    }
    const regionName = REGION_NAMES.find(({ code }) => code === areaCode)?.name;
    const countryCode = areaCode.slice(0, 2);
    const addedCity = { name, aliases: [], countryCode, regionName, population, ...position };
    const existingCity = cities.find((city) => isSameCity(city, addedCity));
    if (existingCity) Object.assign(existingCity, addedCity);
    else cities.push(addedCity);
  }
}

function applyNames(cities) {
  for (const { areaCode, name, hindiName, aliases } of CITY_NAMES) {
    const city = findMostPopulousCity(cities, areaCode, [name, ...aliases]);
    if (city.hindiName) throw new Error(`${name} and ${city.name} name one city in ${areaCode}`);
    const allAliases = [...aliases, city.name, ...city.aliases];
    Object.assign(city, { name, hindiName, aliases: allAliases, isWellKnown: true });
  }
}

function appendDistrict(city) {
  const districtName = city.districtName.replace(/^District | (District|Division)$/gi, '');
  return { ...city, name: `${city.name} (${districtName})` };
}

function getCityHindiName(city) {
  return city.hindiName ?? getHindiName(city, city.name);
}

/**
 * Makes the result of `getName` unique within each region. A city that shares it with a larger one
 * gets its district as a suffix. If the two are nearby or the district does not distinguish them,
 * its names become aliases of the larger one instead.
 */
function disambiguateNames(sortedCities, getName) {
  const getLabel = (city) => [getName(city), city.regionName, city.countryCode].join();
  const citiesByLabel = new Map();
  for (const city of sortedCities) {
    const largerCity = citiesByLabel.get(getLabel(city));
    const needsDistrict =
      largerCity &&
      ![undefined, largerCity.districtName].includes(city.districtName) &&
      !isNearby(city, largerCity);
    const labeledCity = needsDistrict ? appendDistrict(city) : city;
    const label = getLabel(labeledCity);
    if (citiesByLabel.has(label)) citiesByLabel.get(label).aliases.push(city.name, ...city.aliases);
    else citiesByLabel.set(label, labeledCity);
  }
  return [...citiesByLabel.values()];
}

/** A region outside region-names.txt is named only if the country has two cities of that name. */
function describeArea(city, sameNameCities) {
  const country = getCountryNames(city.countryCode);
  const region = findListedRegion(city);
  const aliases = [...(region ? [region.abbreviation] : []), ...country.aliases];
  if (city.countryCode === 'IN') {
    return [region.name, region.hindiName, country.en, country.hi, ...aliases];
  }
  const isAmbiguous = sameNameCities.some(
    (otherCity) => otherCity !== city && otherCity.countryCode === city.countryCode,
  );
  const regionName = region || isAmbiguous ? city.regionName : undefined;
  if (!regionName) return [country.en, country.hi, ...aliases];
  const hindiRegionName = region?.hindiName ?? getHindiName(city, regionName);
  return [`${regionName}, ${country.en}`, `${hindiRegionName}, ${country.hi}`, ...aliases];
}

function findTimeZone({ countryCode, lat, lon }) {
  // Zone boundaries put some Indian border towns in a neighbouring country.
  if (countryCode === 'IN') return 'Asia/Kolkata';
  const [timeZone] = findTimeZones(lat, lon);
  return COMPATIBLE_TIME_ZONES[timeZone] ?? timeZone;
}

/** Returns the index of `value` in `table`, appending it first if it is absent. */
function internValue(table, value) {
  if (!table.includes(value)) table.push(value);
  return table.indexOf(value);
}

function encodeNames(city) {
  return [...new Set([city.name, getCityHindiName(city), ...city.aliases])].join('|');
}

function encodeCities(cities) {
  const citiesByName = {};
  for (const city of cities) (citiesByName[city.name] ??= []).push(city);

  const [timeZones, areas] = [[], []];
  const positions = cities.map((city) =>
    [
      Math.round(city.lat * 100),
      Math.round(city.lon * 100),
      internValue(areas, describeArea(city, citiesByName[city.name]).join('|')),
      internValue(timeZones, findTimeZone(city)),
    ].join('|'),
  );
  return {
    timeZones,
    areas,
    names: cities.map(encodeNames).join('\n'),
    positions: positions.join('\n'),
    wellKnownIds: cities.flatMap((city, cityId) => (city.isWellKnown ? cityId : [])),
  };
}

const cities = readGeonamesCities();
applyCorrections(cities);
applyNames(cities);
const englishUniqueCities = disambiguateNames(sortByPopulation(cities), ({ name }) => name);
const cityFile = {
  attribution: 'GeoNames (CC BY 4.0); time zones from OpenStreetMap contributors (ODbL)',
  ...encodeCities(disambiguateNames(englishUniqueCities, getCityHindiName)),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(cityFile, null, 1)}\n`);
