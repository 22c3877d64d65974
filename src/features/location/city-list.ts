import type { GeoLocation } from '@/panchang';
import type { Language, UserLocation } from '@/store/settings';

/**
 * What scripts/cities generates. Fields are separated by `|`. `names` and `positions` have one line
 * per city, and are ASCII, which Hermes stores at one byte per character instead of two.
 */
interface CityFile {
  timeZones: string[];
  /** English name, Hindi name, then aliases. */
  areas: string[];
  /** By city id: the Hindi name, which can be empty, then aliases. */
  otherNames: Record<string, string>;
  names: string;
  /** Latitude and longitude in hundredths of a degree, area index, time zone index. */
  positions: string;
}

/** A state, a country, or a state with its country. */
export interface Area {
  name: Record<Language, string>;
  aliases: string[];
}

export interface City extends GeoLocation {
  /** The zero-based rank by population. It changes when the list is regenerated. */
  id: number;
  name: string;
  /** Only large cities and pilgrimage towns have one. */
  hindiName: string | undefined;
  area: Area;
}

export interface CityList {
  areas: Area[];
  /** By city id: every name of the city, separated by `|`. */
  names: string[];
  /** Parses one city. A search needs only a few, and parsing them all would delay it. */
  getCity(id: number): City;
}

function parseArea(text: string): Area {
  const [en = '', hi = '', ...aliases] = text.split('|');
  return { name: { en, hi }, aliases };
}

export function loadCityList(): CityList {
  // Unlike an import, this is not evaluated at launch.
  const file: CityFile = require('@assets/cities.gen.json');
  const areas = file.areas.map(parseArea);
  const positions = file.positions.split('\n');
  const names = file.names.split('\n');
  for (const [id, otherNames] of Object.entries(file.otherNames)) {
    names[Number(id)] += `|${otherNames}`;
  }

  function getCity(id: number): City {
    const [name, hindiName] = names[id]?.split('|') ?? [];
    const [lat, lon, areaIndex, timeZoneIndex] = positions[id]?.split('|') ?? [];
    const area = areas[Number(areaIndex)];
    const tz = file.timeZones[Number(timeZoneIndex)];
    if (!name || !area || !tz) throw new RangeError(`no city has id ${id}`);
    return {
      id,
      name,
      hindiName: hindiName || undefined,
      area,
      lat: Number(lat) / 100,
      lon: Number(lon) / 100,
      tz,
    };
  }

  return { areas, names, getCity };
}

/** Most populous first. */
export function loadAllCities(): City[] {
  const { names, getCity } = loadCityList();
  return names.map((_, id) => getCity(id));
}

export function getCityName({ name, hindiName }: City): Record<Language, string> {
  return { en: name, hi: hindiName ?? name };
}

export function getCityLocation(city: City): UserLocation {
  return { lat: city.lat, lon: city.lon, tz: city.tz, cityName: getCityName(city) };
}
