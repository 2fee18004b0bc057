import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { describeError } from '../../connection/describe-error';
import { t } from '../../text/translate';
import { IconBadge } from '../../ui/IconBadge';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { sizes, spacing } from '../../ui/tokens';
import { getSourceName, type SearchSection } from './use-search-sections';

export function SectionError({ section }: { section: SearchSection }) {
  return (
    <Row
      title={t('search.sourceFailed')}
      subtitle={describeError(section.error)}
      subtitleLineCount={3}
      leading={<IconBadge icon={CircleAlert} diameter={sizes.thumbnail} color="textSecondary" />}
      accessory={
        <IconButton
          icon={RotateCw}
          label={t('search.retryIn', { source: getSourceName(section) })}
          color="accent"
          onPress={section.retry}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.screen, paddingRight: spacing.sm },
});
