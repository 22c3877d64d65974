import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';

import ChandraEmblem from '@assets/art/emblem-chandra.svg';
import DurgaEmblem from '@assets/art/emblem-durga.svg';
import GaneshaEmblem from '@assets/art/emblem-ganesha.svg';
import GuruEmblem from '@assets/art/emblem-guru.svg';
import HanumanEmblem from '@assets/art/emblem-hanuman.svg';
import KrishnaEmblem from '@assets/art/emblem-krishna.svg';
import LakshmiEmblem from '@assets/art/emblem-lakshmi.svg';
import NavagrahaEmblem from '@assets/art/emblem-navagraha.svg';
import OmEmblem from '@assets/art/emblem-om.svg';
import RamaEmblem from '@assets/art/emblem-rama.svg';
import SaraswatiEmblem from '@assets/art/emblem-saraswati.svg';
import ShaniEmblem from '@assets/art/emblem-shani.svg';
import ShivaEmblem from '@assets/art/emblem-shiva.svg';
import SuryaEmblem from '@assets/art/emblem-surya.svg';
import TulsiEmblem from '@assets/art/emblem-tulsi.svg';
import VishnuEmblem from '@assets/art/emblem-vishnu.svg';
import BellObject from '@assets/art/object-bell.svg';
import DiyaObject from '@assets/art/object-diya.svg';
import FlowersObject from '@assets/art/object-flowers.svg';
import HavanKundObject from '@assets/art/object-havan-kund.svg';
import IncenseObject from '@assets/art/object-incense.svg';
import KalashObject from '@assets/art/object-kalash.svg';
import KidsObject from '@assets/art/object-kids.svg';
import MalaObject from '@assets/art/object-mala.svg';
import NamasteObject from '@assets/art/object-namaste.svg';
import PrasadObject from '@assets/art/object-prasad.svg';
import ScriptureObject from '@assets/art/object-scripture.svg';
import ThaliObject from '@assets/art/object-thali.svg';
import TilakObject from '@assets/art/object-tilak.svg';
import WaterObject from '@assets/art/object-water.svg';
import type { EmblemId, IllustrationId } from '@/catalog/types';

export type ArtId = EmblemId | IllustrationId;

interface ArtEntry {
  Svg: FC<SvgProps>;
  /** The background behind the artwork in each theme. */
  lightTint: string;
  darkTint: string;
}

const EMBLEMS: Record<EmblemId, ArtEntry> = {
  chandra: { Svg: ChandraEmblem, lightTint: '#EBEEFA', darkTint: '#1C1F38' },
  durga: { Svg: DurgaEmblem, lightTint: '#FFE0DA', darkTint: '#38201A' },
  ganesha: { Svg: GaneshaEmblem, lightTint: '#FFE8D1', darkTint: '#45161A' },
  guru: { Svg: GuruEmblem, lightTint: '#FFEFD0', darkTint: '#382312' },
  hanuman: { Svg: HanumanEmblem, lightTint: '#FFE2CF', darkTint: '#471714' },
  krishna: { Svg: KrishnaEmblem, lightTint: '#DAF0EE', darkTint: '#1B1E48' },
  lakshmi: { Svg: LakshmiEmblem, lightTint: '#FFE8EC', darkTint: '#3F1428' },
  navagraha: { Svg: NavagrahaEmblem, lightTint: '#F1E6F5', darkTint: '#2C1832' },
  om: { Svg: OmEmblem, lightTint: '#FFE8D1', darkTint: '#361C14' },
  rama: { Svg: RamaEmblem, lightTint: '#E4F0D8', darkTint: '#15301F' },
  saraswati: { Svg: SaraswatiEmblem, lightTint: '#D9EDF2', darkTint: '#10303A' },
  shani: { Svg: ShaniEmblem, lightTint: '#E2E3F5', darkTint: '#171829' },
  shiva: { Svg: ShivaEmblem, lightTint: '#DFEAF7', darkTint: '#18233F' },
  surya: { Svg: SuryaEmblem, lightTint: '#FFF0C6', darkTint: '#44200E' },
  tulsi: { Svg: TulsiEmblem, lightTint: '#EAF4DA', darkTint: '#1A2A18' },
  vishnu: { Svg: VishnuEmblem, lightTint: '#D6E6F8', darkTint: '#162648' },
};

const OBJECT_TINTS = { lightTint: '#FFE8D1', darkTint: '#33201B' };

const OBJECTS: Record<IllustrationId, ArtEntry> = {
  bell: { Svg: BellObject, ...OBJECT_TINTS },
  diya: { Svg: DiyaObject, ...OBJECT_TINTS },
  flowers: { Svg: FlowersObject, ...OBJECT_TINTS },
  'havan-kund': { Svg: HavanKundObject, ...OBJECT_TINTS },
  incense: { Svg: IncenseObject, ...OBJECT_TINTS },
  kalash: { Svg: KalashObject, ...OBJECT_TINTS },
  kids: { Svg: KidsObject, ...OBJECT_TINTS },
  mala: { Svg: MalaObject, ...OBJECT_TINTS },
  namaste: { Svg: NamasteObject, ...OBJECT_TINTS },
  prasad: { Svg: PrasadObject, ...OBJECT_TINTS },
  scripture: { Svg: ScriptureObject, ...OBJECT_TINTS },
  thali: { Svg: ThaliObject, ...OBJECT_TINTS },
  tilak: { Svg: TilakObject, ...OBJECT_TINTS },
  water: { Svg: WaterObject, ...OBJECT_TINTS },
};

export const ARTWORK: Record<ArtId, ArtEntry> = { ...EMBLEMS, ...OBJECTS };

export function isEmblem(artId: ArtId): artId is EmblemId {
  return artId in EMBLEMS;
}
