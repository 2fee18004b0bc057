import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, type Control, type FieldPathByValue } from 'react-hook-form';
import { t } from '../../text/translate';
import { IconButton } from '../../ui/IconButton';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import type { AccountFormValues } from './account-form';
import { getFailureHint } from './sign-in-error';

interface AccountFieldProps extends TextFieldProps {
  control: Control<AccountFormValues>;
  name: FieldPathByValue<AccountFormValues, string>;
  isSecret?: boolean;
}

export function AccountField({ control, name, isSecret = false, ...props }: AccountFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      errorHint={getFailureHint(error?.type)}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={isSecret && !isRevealed}
      trailing={
        isSecret && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t('accounts.form.hideSecret') : t('accounts.form.showSecret')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      {...props}
    />
  );
}
