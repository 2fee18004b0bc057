import { StyleSheet, View } from 'react-native';
import { t } from '../text/translate';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { useEntry } from './navigator';
import type { SheetParams } from './routes';
import { Sheet } from './Sheet';

/** Asks before an action that cannot be undone. */
export function ConfirmSheet(props: SheetParams['confirm']) {
  const { close } = useEntry();

  function confirmAction() {
    close();
    props.onConfirm();
  }

  return (
    <Sheet title={props.title}>
      <Text color="textSecondary">{props.message}</Text>
      <View style={styles.buttons}>
        <Button
          variant={props.isDestructive ? 'destructive' : 'filled'}
          label={props.actionLabel}
          onPress={confirmAction}
        />
        <Button variant="tonal" label={props.cancelLabel ?? t('common.cancel')} onPress={close} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: spacing.xl, gap: 10 } });
