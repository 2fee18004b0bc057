import KeyRound from 'lucide-react-native/icons/key-round';
import type { Control } from 'react-hook-form';
import { Text } from '../../ui/Text';
import type { AccountFormValues } from './account-form';
import { AccountField } from './AccountField';

interface TokenFieldProps {
  control: Control<AccountFormValues>;
  name: 'token' | 'hubToken';
  label: string;
  placeholder?: string;
  /** Says where the user creates the token. */
  hint: string;
  onSubmit: () => void;
}

export function TokenField({ hint, onSubmit, ...props }: TokenFieldProps) {
  return (
    <>
      <AccountField
        {...props}
        icon={KeyRound}
        isSecret
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
      <Text variant="secondary" color="textSecondary">
        {hint}
      </Text>
    </>
  );
}
