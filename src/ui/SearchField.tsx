import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { spacing } from './tokens';

const MAXIMUM_TEXT_LENGTH = 200;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name of the button that empties the field. */
  clearLabel: string;
}

/** A search or filter field, with the screen margin. */
export function SearchField({ clearLabel, ...props }: SearchFieldProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText() {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        icon={Search}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAXIMUM_TEXT_LENGTH}
        trailing={
          props.value !== '' && (
            <IconButton
              icon={CircleX}
              iconSize={18}
              label={clearLabel}
              color="textSecondary"
              onPress={clearText}
            />
          )
        }
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
