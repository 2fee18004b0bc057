import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { t } from '../text/translate';
import { IconButton } from '../ui/IconButton';
import { useEntry, useNavigator } from './navigator';

export function BackButton() {
  const navigator = useNavigator();
  const { key } = useEntry();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      background="surfaceRaised"
      onPress={() => navigator.requestClose(key)}
    />
  );
}
