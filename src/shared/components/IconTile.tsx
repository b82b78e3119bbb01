import { View } from 'react-native';

import { ThemedIcon, type ThemedIconProps } from './ThemedIcon';

export function IconTile({ color = 'accent', ...iconProps }: ThemedIconProps) {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-control bg-tint">
      <ThemedIcon size={18} color={color} {...iconProps} />
    </View>
  );
}
