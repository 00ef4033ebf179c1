import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { onRequestFailure } from '../../api/client';
import { useAccount } from '../../providers/AccountProvider';

const keptValues = new Map();

/** A sign-in that ends closes the form. This gives what was typed back to the same user. */
export function useKeptThroughSignIn({ getValues, reset }) {
  const { name, params } = useRoute();
  const key = [useAccount().user?.id, name, params?.id].join(' ');

  useEffect(() => {
    if (keptValues.has(key)) reset(keptValues.get(key), { keepDefaultValues: true });
    keptValues.delete(key);

    return onRequestFailure(({ code }) => {
      if (code === 'not_signed_in') keptValues.set(key, getValues());
    });
  }, [key, getValues, reset]);
}
