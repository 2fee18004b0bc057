import type { IconShape } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { SwitchTrack, type SwitchProps } from './Switch';

interface SwitchRowProps extends SwitchProps {
  description?: string;
  icon?: IconShape;
}

/** A row that toggles wherever it is pressed. Its description is never truncated. */
export function SwitchRow({ label, description, icon, isOn, onChange, disabled }: SwitchRowProps) {
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={disabled}
      leading={icon && <IconBadge icon={icon} />}
      title={label}
      subtitle={description}
      subtitleLineCount={0}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
