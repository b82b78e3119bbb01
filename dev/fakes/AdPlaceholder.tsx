import { View } from 'react-native';

/** The fake `AdSlot`: a blank box as high as the bundled promotion. */
export function AdPlaceholder() {
  return (
    <View testID="ad-placeholder" className="h-16 rounded-card border border-dashed border-track" />
  );
}
