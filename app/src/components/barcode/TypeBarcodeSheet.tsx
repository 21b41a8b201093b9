import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeTypedBarcode } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import { Sheet } from '../overlays/Sheet';

type Props = { onSubmit: (gtin: string) => void; onClose: () => void };

export function TypeBarcodeSheet({ onSubmit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(
      z.object({
        code: z
          .string()
          .transform(normalizeTypedBarcode)
          .pipe(z.string(t('barcode.invalid.typed'))),
      }),
    ),
  });
  const submitForm = form.handleSubmit(({ code }) => {
    onClose();
    onSubmit(code);
  });
  return (
    <Sheet
      title={t('barcode.typeNumber')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('barcode.lookUp')} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('barcode.number')}
        icon="barcode"
        inputMode="numeric"
        maxLength={20}
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
