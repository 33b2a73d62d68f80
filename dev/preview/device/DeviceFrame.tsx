import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const HOME_BUTTON_PHONE_HEIGHT = 667;
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const DYNAMIC_ISLAND_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

/** Supplies an iPhone's safe areas, and draws the system bars that occupy them. */
export function DeviceFrame({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const hasHomeButton = height <= HOME_BUTTON_PHONE_HEIGHT;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={hasHomeButton ? HOME_BUTTON_INSETS : DYNAMIC_ISLAND_INSETS}>
        {children}
      </SafeAreaInsetsContext>
      {!hasHomeButton && (
        <>
          <div aria-hidden className="system-bars">
            <time>9:41</time>
            <span className="battery" />
            <span className="home-indicator" />
          </div>
          <div className="dynamic-island" />
        </>
      )}
    </SafeAreaFrameContext>
  );
}
