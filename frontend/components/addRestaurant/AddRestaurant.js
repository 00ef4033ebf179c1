import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addRestaurant } from '../../api/search';
import { hapticSuccess, showToast } from '../../utils/feedback';
import DetailsStep from './DetailsStep';
import DuplicateSheet from './DuplicateSheet';
import PinStep from './PinStep';
import useListingForm from './useListingForm';

export default function AddRestaurant() {
  const { t } = useTranslation('addRestaurant');
  const { form, discardDraft } = useListingForm(useLocalSearchParams().name);
  const [place, setPlace] = useState(null);
  const save = useMutation({ mutationFn: addRestaurant });
  const candidates =
    save.error?.code === 'possible_duplicate' ? save.error.details.candidates : null;

  function open({ id }) {
    save.reset();
    discardDraft();
    router.replace(`/restaurant/${id}`);
  }

  function submit(listing) {
    save.mutate(listing, {
      onSuccess(restaurant) {
        hapticSuccess();
        showToast(t('added'));
        open(restaurant);
      },
    });
  }

  function backToDetails() {
    save.reset();
    setPlace(null);
  }

  if (!place) return <DetailsStep form={form} onPlace={setPlace} />;

  return (
    <>
      <PinStep
        details={form.getValues()}
        place={place}
        busy={save.isPending}
        error={candidates ? null : save.error}
        onPlace={setPlace}
        onBack={backToDetails}
        onConfirm={({ lat, lng }) =>
          submit({ ...form.getValues(), lat, lng, country: place.country })
        }
      />
      <DuplicateSheet
        candidates={candidates}
        onChoose={open}
        onAddAnyway={() => submit({ ...save.variables, confirmNew: true })}
        onClose={save.reset}
      />
    </>
  );
}
