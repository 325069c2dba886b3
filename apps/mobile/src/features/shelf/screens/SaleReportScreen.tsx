import { nextSaleReportId, Refusal, reportSale, Unreachable } from '@cratefold/api';
import { LIMITS, saleInput, today } from '@cratefold/contracts';
import { Bleed, ChoiceField, ChoiceRow, MenuGroup, showToast } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { AlbumHeading } from '@/components/albums/AlbumHeading';
import { bind } from '@/components/forms/bind';
import { DayRow } from '@/components/forms/DayRow';
import { FormField } from '@/components/forms/FormField';
import { FormScreen } from '@/components/forms/FormScreen';
import { CONDITION_OPTIONS, CURRENCY_OPTIONS } from '@/components/forms/options';
import { Pending } from '@/components/remote/Pending';
import { useForm } from '@/hooks/useForm';
import { useMember, usePreferences } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { FiledSales } from '../components/FiledSales';
import { useSaleReports } from '../hooks/useSaleReports';

export function SaleReportScreen({ route, navigation }: ScreenProps<'SaleReport'>): ReactElement {
  const { albumId, condition } = route.params;
  const { client } = useMember();
  const [{ currency }] = usePreferences();
  const filed = useSaleReports(albumId);

  const form = useForm({
    schema: saleInput,
    initialValues: { condition, price: '', currency, soldOn: today() },
    async onSubmit(sale, release) {
      if (!filed.data) throw new Unreachable();
      const id = nextSaleReportId(albumId, filed.data);
      if (!id) {
        throw new Refusal(
          `You can report ${LIMITS.saleReportsPerAlbum} sales of an album. Delete one first.`,
        );
      }

      await reportSale(client, { id, albumId }, sale).catch((error: unknown) => {
        if (error instanceof Refusal) filed.changed();
        throw error;
      });
      filed.changed();
      release();
      navigation.goBack();
      showToast('Sale reported. Thank you.');
    },
  });

  return (
    <FormScreen title="Report a sale" form={form} submitLabel="Report sale">
      <AlbumHeading albumId={albumId} />
      <FormField
        form={form}
        name="price"
        label="Price you saw or paid"
        hint="It goes into estimates, never with your name."
        inputMode="decimal"
      />
      <ChoiceField title="Condition" options={CONDITION_OPTIONS} {...bind(form, 'condition')} />
      <MenuGroup>
        <ChoiceRow title="Currency" options={CURRENCY_OPTIONS} {...bind(form, 'currency')} />
        <DayRow title="Sold on" {...bind(form, 'soldOn')} />
      </MenuGroup>
      {filed.data ? (
        <FiledSales reports={filed.data} onChanged={filed.changed} />
      ) : (
        <Bleed>
          <Pending on={filed} rows={1} part="Your earlier reports" />
        </Bleed>
      )}
    </FormScreen>
  );
}
