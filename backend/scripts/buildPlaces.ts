import { withAreas } from './places/areas';
import { byFame } from './places/draft';
import { readGeoNames } from './places/geoNames';
import { withCurrentRegionCodes } from './places/regionCodes';
import { draftCountries, draftRegions } from './places/territories';
import { draftTowns } from './places/towns';
import { writeNames, writePlaces, writeZones } from './places/writeIndex';

const towns = draftTowns(withCurrentRegionCodes(readGeoNames()));
const places = [...draftCountries(towns), ...withAreas(draftRegions(towns), towns), ...towns];
places.sort(byFame);

writePlaces(places);
writeNames(places);
writeZones(towns);
console.log(`Wrote ${places.length} places, ${towns.length} of them towns.`);
