import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon, type IconShape } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';

interface LinkRowProps {
  icon: IconShape;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row of Settings that opens another screen. */
export function LinkRow({ icon, ...props }: LinkRowProps) {
  return (
    <Row
      leading={<IconBadge icon={icon} />}
      trailing={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
      subtitleLineCount={2}
      {...props}
    />
  );
}
