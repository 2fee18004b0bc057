import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Music from 'lucide-react-native/icons/music';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { MediaItem, MediaReference } from '../../music-assistant/media-item';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { FieldError } from '../../ui/FieldError';
import { Row } from '../../ui/Row';
import { sizes, spacing } from '../../ui/tokens';
import { ItemArtwork } from '../media-items';

interface MediaFieldProps {
  value: MediaReference | null;
  onChange: (item: MediaItem) => void;
  error?: string;
}

/** A form field that shows the chosen item and opens the media picker. */
export function MediaField({ value, onChange, error }: MediaFieldProps) {
  const navigator = useNavigator();

  function openPicker() {
    Keyboard.dismiss();
    navigator.openModal({ name: 'mediaPicker', params: { onSelect: onChange } });
  }

  return (
    <View style={styles.container}>
      <Card>
        <Row
          aria-label={
            value ? t('search.picker.change', { name: value.name }) : t('search.picker.title')
          }
          title={value?.name ?? t('search.picker.title')}
          subtitle={value ? t(`mediaItems.types.${value.mediaType}`) : t('search.picker.hint')}
          subtitleLineCount={2}
          leading={
            value ? (
              <ItemArtwork item={value} size={sizes.thumbnail} />
            ) : (
              <IconBadge icon={Music} diameter={sizes.thumbnail} color="accent" />
            )
          }
          trailing={<Icon icon={ChevronRight} size={20} color="textSecondary" />}
          onPress={openPicker}
          style={styles.row}
        />
      </Card>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { paddingVertical: spacing.xs },
});
