import type { GeoLocation } from '@/panchang';
import type { FileService } from '@/platform/platform-services';
import type { Language, UserLocation } from '@/store/settings';

/** What scripts/cities generates. `|` separates fields. A line is one city. */
interface CityFile {
  timeZones: string[];
  /** English name, Hindi name, then aliases. */
  areas: string[];
  /** English name, Hindi name, then aliases. */
  names: string;
  /** Latitude and longitude in hundredths of a degree, area index, time zone index. */
  positions: string;
  wellKnownIds: number[];
}

/** A state, a country, or a state with its country. */
export interface Area {
  name: Record<Language, string>;
  aliases: string[];
}

export interface City extends GeoLocation {
  /** The zero-based rank by population. It changes when the list is regenerated. */
  id: number;
  name: Record<Language, string>;
  area: Area;
  /** A large city or a pilgrimage town. */
  isWellKnown: boolean;
}

export interface CityList {
  areas: Area[];
  /** By city id: every name of the city, separated by `|`. */
  names: string[];
  wellKnownIds: ReadonlySet<number>;
  /** Parses one city. A search needs only a few, and parsing them all would delay it. */
  getCity(id: number): City;
}

function parseArea(text: string): Area {
  const [en = '', hi = '', ...aliases] = text.split('|');
  return { name: { en, hi }, aliases };
}

export function parseCityList(json: string): CityList {
  const file: CityFile = JSON.parse(json);
  const areas = file.areas.map(parseArea);
  const names = file.names.split('\n');
  const positions = file.positions.split('\n');
  const wellKnownIds = new Set(file.wellKnownIds);

  function getCity(id: number): City {
    const [en, hi] = names[id]?.split('|') ?? [];
    const [lat, lon, areaIndex, timeZoneIndex] = positions[id]?.split('|') ?? [];
    const area = areas[Number(areaIndex)];
    const tz = file.timeZones[Number(timeZoneIndex)];
    if (!en || !hi || !area || !tz) throw new RangeError(`no city has id ${id}`);
    return {
      id,
      name: { en, hi },
      area,
      isWellKnown: wellKnownIds.has(id),
      lat: Number(lat) / 100,
      lon: Number(lon) / 100,
      tz,
    };
  }

  return { areas, names, wellKnownIds, getCity };
}

export async function loadCityList(files: FileService): Promise<CityList> {
  return parseCityList(await files.readDataAsset('cities'));
}

/** Most populous first. */
export function listAllCities({ names, getCity }: CityList): City[] {
  return names.map((_, id) => getCity(id));
}

export function getCityLocation({ lat, lon, tz, name }: City): UserLocation {
  return { lat, lon, tz, cityName: name };
}
