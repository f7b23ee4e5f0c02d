import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { Text } from '@/shared/ui/Text';

const CREDITS = {
  Places: 'adapted from GeoNames (geonames.org, CC BY 4.0).',
  Countries: 'countries-list (MIT) and Unicode CLDR.',
  'Price levels': 'adapted from Penn World Table 9.1, by Feenstra, Inklaar and Timmer (CC BY 4.0).',
  'Plug types': 'Wikidata (CC0), as tabled in KItinerary.',
  'Rates for estimates': 'currency-api, by fawazahmed0.',
  'Sights, islands and usual weather': 'written by a language model, so check before you go.',
};

export function DataCredits(): ReactNode {
  return (
    <>
      <SectionHeading title="Data credits" />
      <View className="gap-2">
        {Object.entries(CREDITS).map(([subject, source]) => (
          <Text key={subject} variant="secondary">
            <Text variant="label">{subject}:</Text> {source}
          </Text>
        ))}
      </View>
    </>
  );
}
