import { newRestaurantSchema } from '@fee-guide/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addRestaurant } from '../../api/search';
import { hapticSuccess, showToast } from '../../utils/feedback';
import LeaveGuard from '../navigation/LeaveGuard';
import { useKeptThroughSignIn } from '../navigation/useKeptThroughSignIn';
import DetailsStep from './DetailsStep';
import DuplicateSheet from './DuplicateSheet';
import PinStep from './PinStep';

const detailsSchema = newRestaurantSchema.pick({ name: true, cuisine: true, address: true });

export default function AddRestaurant() {
  const { t } = useTranslation('addRestaurant');
  const { name = '' } = useLocalSearchParams();
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name, cuisine: '', address: '' },
  });
  useKeptThroughSignIn(form);
  const [place, setPlace] = useState(null);
  const [listing, setListing] = useState(null);
  const save = useMutation({
    mutationFn: addRestaurant,
    onSuccess(added) {
      hapticSuccess();
      showToast(t('added'));
      setListing(added);
    },
  });
  const candidates =
    save.error?.code === 'possible_duplicate' ? save.error.details.candidates : null;

  // Leaving has to wait for the render that lifts the guard.
  useEffect(() => {
    if (listing) router.replace(`/restaurant/${listing.id}`);
  }, [listing]);

  function chooseListed(restaurant) {
    save.reset();
    setListing(restaurant);
  }

  function backToDetails() {
    save.reset();
    setPlace(null);
  }

  return (
    <>
      {place ? (
        <PinStep
          details={form.getValues()}
          place={place}
          busy={save.isPending}
          error={candidates ? null : save.error}
          onPlace={setPlace}
          onBack={backToDetails}
          onConfirm={({ lat, lng }) =>
            save.mutate({ ...form.getValues(), lat, lng, country: place.country })
          }
        />
      ) : (
        <DetailsStep form={form} onPlace={setPlace} />
      )}
      <DuplicateSheet
        candidates={candidates}
        onChoose={chooseListed}
        onAddAnyway={() => save.mutate({ ...save.variables, confirmNew: true })}
        onClose={save.reset}
      />
      <LeaveGuard active={form.formState.isDirty && !listing} />
    </>
  );
}
