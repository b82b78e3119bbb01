import { useFocusEffect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useCallback, useState } from 'react';

import { BottomBarsHeightContext } from '@/shared/layouts/tabLayout';
import { useOverlays } from '@/shared/overlays/OverlayContext';

import { FloatingTabBar, TABS } from './FloatingTabBar';

export function TabsLayout() {
  const { setToastOffset } = useOverlays();
  const [barsHeight, setBarsHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setToastOffset(barsHeight);
      return () => setToastOffset(0);
    }, [barsHeight, setToastOffset]),
  );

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
