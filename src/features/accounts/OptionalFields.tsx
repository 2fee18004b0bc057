import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import type { AccountFormValues } from './account-form';
import { AccountField } from './AccountField';
import { getHostname } from './address';
import { FormDisclosure } from './FormDisclosure';
import { MAXIMUM_HEADER_COUNT } from './proxy-headers';

interface FieldGroupProps {
  control: Control<AccountFormValues>;
}

export function RemoteAccessFields({
  control,
  children,
}: FieldGroupProps & { children: ReactNode }) {
  const { errors, defaultValues } = useFormState({ control });
  return (
    <FormDisclosure
      title={t('accounts.form.awayFromHome')}
      isInitiallyOpen={Boolean(defaultValues?.remoteAddress) || Boolean(defaultValues?.remoteId)}
      hasError={errors.remoteAddress !== undefined || errors.remoteId !== undefined}
    >
      <AccountField
        control={control}
        name="remoteAddress"
        label={t('accounts.form.remoteAddress')}
        icon={Globe}
        inputMode="url"
      />
      <Text variant="secondary" color="textSecondary">
        {t('accounts.form.remoteAddressHint')}
      </Text>
      {children}
    </FormDisclosure>
  );
}

function HeaderFields({ control }: FieldGroupProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });
  const [address, remoteAddress] = useWatch({ control, name: ['address', 'remoteAddress'] });
  const hostname = getHostname(remoteAddress.trim() || address);

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('accounts.form.headersHint', { hostname: hostname || t('accounts.form.yourServer') })}
      </Text>
      {fields.flatMap(({ id }, index) => [
        <AccountField
          key={`${id}-name`}
          control={control}
          name={`headers.${index}.name`}
          label={t('accounts.form.headerName', { number: index + 1 })}
          trailing={
            <IconButton
              icon={X}
              label={t('accounts.form.removeHeader', { number: index + 1 })}
              color="textSecondary"
              onPress={() => remove(index)}
            />
          }
        />,
        <AccountField
          key={`${id}-value`}
          control={control}
          name={`headers.${index}.value`}
          label={t('accounts.form.headerValue', { number: index + 1 })}
          isSecret
          autoComplete="off"
        />,
      ])}
      {fields.length < MAXIMUM_HEADER_COUNT && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('accounts.form.addHeader')}
          onPress={() => append({ name: '', value: '' })}
        />
      )}
    </>
  );
}

export function MoreOptionsFields({ control }: FieldGroupProps) {
  const { errors, defaultValues } = useFormState({ control });
  return (
    <FormDisclosure
      title={t('accounts.form.moreOptions')}
      isInitiallyOpen={Boolean(defaultValues?.label)}
      hasError={errors.label !== undefined || errors.headers !== undefined}
    >
      <AccountField
        control={control}
        name="label"
        label={t('accounts.form.label')}
        icon={Tag}
        autoCapitalize="words"
      />
      <HeaderFields control={control} />
    </FormDisclosure>
  );
}
