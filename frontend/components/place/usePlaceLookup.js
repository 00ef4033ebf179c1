import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { geocoder } from '../../api/geocoder';
import { errorText } from '../../utils/errorText';

/** Geocodes typed text. A single match goes straight to `onPlace`; several become `choices`. */
export default function usePlaceLookup(onPlace) {
  const { t } = useTranslation('search');
  const lookup = useMutation({ mutationFn: (text) => (text ? geocoder.find(text) : []) });
  const { data: places, error, variables: asked, reset } = lookup;

  function choose(place) {
    reset();
    onPlace(place);
  }

  function settle(matches) {
    if (matches.length > 0) Keyboard.dismiss();
    if (matches.length === 1) choose(matches[0]);
  }

  const notFound = places?.length === 0;
  const noMatchText = notFound ? t(asked ? 'place.notFound' : 'place.blank') : undefined;
  return {
    find: (text) => lookup.mutate(text.trim(), { onSuccess: settle }),
    choose,
    reset,
    busy: lookup.isPending,
    choices: places?.length > 1 ? places : null,
    notFound,
    problem: error ? errorText(error) : noMatchText,
  };
}
