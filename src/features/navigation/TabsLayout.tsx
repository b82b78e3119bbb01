import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';

import { BottomBarsHeightContext } from '@/shared/layouts/tabLayout';
import { useToastClearance } from '@/shared/overlays/useToastClearance';

import { FloatingTabBar, TABS } from './FloatingTabBar';

export function TabsLayout() {
  const [barsHeight, setBarsHeight] = useState(0);
  useToastClearance(barsHeight);

  return (
    <BottomBarsHeightContext value={barsHeight}>
      <Tabs
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={(props) => <FloatingTabBar {...props} onHeightChange={setBarsHeight} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </BottomBarsHeightContext>
  );
}
