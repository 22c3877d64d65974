export { CityPicker } from './city-picker';
export { LOCATION_FAILURES } from './locate-device';
export { useDeviceLocation } from './use-device-location';
