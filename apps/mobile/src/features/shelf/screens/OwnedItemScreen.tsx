import { changedFields, ownedItemInput, SHELF, type OwnedItemFields } from '@cratefold/contracts';
import { ChoiceRow, MenuGroup, MenuRow } from '@cratefold/ui';
import pick from 'lodash/pick';
import { useState, type ReactElement } from 'react';

import { AlbumLink } from '@/components/albums/AlbumLink';
import { BackScreen } from '@/components/BackScreen';
import { bind } from '@/components/forms/bind';
import { FormField } from '@/components/forms/FormField';
import { FormScreen } from '@/components/forms/FormScreen';
import { CURRENCY_OPTIONS } from '@/components/forms/options';
import { Unavailable } from '@/components/remote/Unavailable';
import { useForm } from '@/hooks/useForm';
import { useListEditor, useMember } from '@/member';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';

import { CopyFields } from '../components/CopyFields';
import { EstimateCard } from '../components/EstimateCard';
import { useShelf, type OwnedItem } from '../hooks/useShelf';

export function OwnedItemScreen({ route }: ScreenProps<'OwnedItem'>): ReactElement {
  const item = useShelf().find(({ id }) => id === route.params.itemId);
  if (item) return <OwnedItemForm item={item} />;
  return (
    <BackScreen title="Your copy">
      <Unavailable noun="copy" />
    </BackScreen>
  );
}

function fieldsOf(item: OwnedItem): OwnedItemFields {
  return pick(item, ['format', 'condition', 'pressingNotes', 'purchasePrice', 'currency']);
}

function OwnedItemForm({ item }: { item: OwnedItem }): ReactElement {
  const navigation = useAppNavigation();
  const { library } = useMember();
  const shelf = useListEditor(SHELF);
  const [atOpening] = useState(() => fieldsOf(item));

  const form = useForm({
    schema: ownedItemInput,
    initialValues: { ...atOpening, purchasePrice: atOpening.purchasePrice ?? '' },
    worksOffline: true,
    async onSubmit(values, release) {
      const fields = changedFields(atOpening, {
        ...values,
        purchasePrice: values.purchasePrice || null,
      });
      await library.edit(SHELF, { type: 'change', entryId: item.id, fields });
      release();
      navigation.goBack();
    },
  });

  function remove(): void {
    form.release();
    navigation.goBack();
    shelf.remove(item.id, 'Removed from your shelf', fieldsOf(item));
  }

  return (
    <FormScreen title="Your copy" form={form}>
      <AlbumLink albumId={item.albumId} />
      {item.format === 'vinyl' && form.values.format === 'vinyl' && <EstimateCard item={item} />}
      <CopyFields form={form} />
      <FormField
        form={form}
        name="purchasePrice"
        label="Purchase price"
        hint="Only you see this."
        inputMode="decimal"
      />
      <MenuGroup>
        <ChoiceRow title="Currency" options={CURRENCY_OPTIONS} {...bind(form, 'currency')} />
        <MenuRow danger icon="trash-outline" label="Remove from shelf" onPress={remove} />
      </MenuGroup>
    </FormScreen>
  );
}
