import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { geocoder } from '../../api/geocoder';
import { errorText } from '../../utils/errorText';

/** Geocodes typed text. A single match goes straight to `onPlace`; several become `choices`. */
export default function usePlaceLookup(onPlace) {
  const { t } = useTranslation('search');
  const {
    mutate,
    reset,
    data: places,
    error,
    isPending,
  } = useMutation({
    mutationFn: (text) => geocoder.find(text),
  });

  function settle(matches) {
    if (matches.length > 0) Keyboard.dismiss();
    if (matches.length === 1) onPlace(matches[0]);
  }

  const notFound = places?.length === 0;
  return {
    find: (text) => mutate(text, { onSuccess: settle }),
    reset,
    busy: isPending,
    choices: places?.length > 1 ? places : null,
    notFound,
    problem: error ? errorText(error) : notFound ? t('place.notFound') : undefined,
  };
}
