import { AlarmsSection } from '../features/alarms';
import { ScenesScreen } from '../features/scenes';

export function ScenesTab() {
  return (
    <ScenesScreen>
      <AlarmsSection />
    </ScenesScreen>
  );
}
