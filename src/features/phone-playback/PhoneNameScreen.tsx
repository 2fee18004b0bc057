import { valibotResolver } from '@hookform/resolvers/valibot';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BackButton } from '../../navigation/BackButton';
import { useEntry } from '../../navigation/navigator';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useAppSettings } from '../../storage/app-settings';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { FormLayout } from '../../ui/FormLayout';
import { usePlatform } from '../../ui/platform-context';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import { useSaveSetting } from '../settings';
import { getPhoneName, phoneNameFormSchema } from './phone-name';

export function PhoneNameScreen() {
  const { phoneName } = useAppSettings();
  const currentName = getPhoneName(useStore(phoneName), usePlatform());
  const saveName = useSaveSetting(phoneName);
  const { close } = useEntry();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(phoneNameFormSchema),
    defaultValues: { name: currentName },
  });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control, name: 'name' });
  useDiscardConfirmation(isDirty);

  const submitForm = handleSubmit(({ name }) => {
    if (name !== currentName) saveName(name);
    close();
  });

  return (
    <Screen title={t('phone.name.title')} topBar={<BackButton />}>
      <FormLayout
        footer={<Button label={t('phone.name.save')} onPress={() => void submitForm()} />}
      >
        <View style={styles.fields}>
          <Text color="textSecondary">{t('phone.name.help')}</Text>
          <TextField
            ref={ref}
            label={t('phone.name.label')}
            icon={Smartphone}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error?.message}
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={() => void submitForm()}
          />
        </View>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
