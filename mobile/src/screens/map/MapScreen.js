import { useState } from 'react';
import { View } from 'react-native';
import { CityPicker } from './CityPicker';
import { Layer } from './Layer';
import { LocationReason } from './LocationReason';
import { Results } from './Results';
import { useSearch } from './search';
import { useLocating } from './useLocating';

export function MapScreen() {
  const hasOrigin = useSearch((search) => Boolean(search.origin));
  // Null, 'asked', or why the user could not be located.
  const [picking, setPicking] = useState(null);
  const { status, locate } = useLocating(setPicking);
  const pickCity = () => setPicking('asked');

  return (
    <View style={{ flex: 1 }}>
      <Layer shown={!picking}>
        {hasOrigin && <Results locating={status === 'searching'} onLocate={locate} onPickCity={pickCity} />}
        {!hasOrigin && status !== 'starting' && (
          <LocationReason searching={status === 'searching'} onLocate={locate} onPickCity={pickCity} />
        )}
      </Layer>
      {picking && <CityPicker reason={picking} onLocate={locate} onClose={() => setPicking(null)} />}
    </View>
  );
}
