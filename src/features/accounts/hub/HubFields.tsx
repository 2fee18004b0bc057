import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../text/translate';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import type { MethodFieldsProps } from '../CredentialFields';
import { FormDisclosure } from '../FormDisclosure';
import { TokenField } from '../TokenField';

export function HubTokenFields({ form, onSubmit }: Omit<MethodFieldsProps, 'account'>) {
  const { errors } = useFormState({ control: form.control });
  return (
    <FormDisclosure
      title={t('hub.form.useToken')}
      isInitiallyOpen={form.getValues('hubToken') !== ''}
      hasError={errors.hubToken !== undefined}
    >
      <TokenField
        control={form.control}
        name="hubToken"
        label={t('hub.form.token')}
        hint={t('hub.form.tokenHint')}
        onSubmit={onSubmit}
      />
    </FormDisclosure>
  );
}

/** The fields of the methods `hub` and `relay`. */
export function HubFields({ form, onSubmit }: MethodFieldsProps) {
  const method = useWatch({ control: form.control, name: 'method' });
  return (
    <View style={styles.fields}>
      <Text variant="secondary" color="textSecondary">
        {method === 'relay' ? t('hub.form.relayHint') : t('hub.form.hubHint')}
      </Text>
      <HubTokenFields form={form} onSubmit={onSubmit} />
    </View>
  );
}

// The disclosure joins the form's own disclosures at their spacing.
const styles = StyleSheet.create({ fields: { gap: spacing.xs, marginBottom: -spacing.xs } });
