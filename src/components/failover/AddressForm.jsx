import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addAddress } from '@/src/actions/failover/addresses';
import { Button, Card, Field, reportSave } from '@/src/components/kit';
import { addedAddressSchema } from '@/src/domain/fallbackAddresses';

/** Adds an address that is not among those `taken`. */
export default function AddressForm({ connectionId, taken }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { address: '' },
    resolver: zodResolver(addedAddressSchema(taken)),
  });
  const submit = handleSubmit(({ address }) => {
    reportSave(addAddress(connectionId, address).then(() => reset()));
  });

  return (
    <Card>
      <Controller
        control={control}
        name="address"
        render={({ field, fieldState: { error } }) => (
          <Field
            ref={field.ref}
            label={t('failover.addresses.add.label')}
            hint={t('failover.addresses.add.hint')}
            error={error && t(`failover.addresses.add.problems.${error.message}`)}
            autoComplete="off"
            inputMode="url"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submit()}
          />
        )}
      />
      <Button label={t('failover.addresses.add.submit')} onPress={() => submit()} />
    </Card>
  );
}
