import { newRestaurantSchema } from '@fee-guide/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../providers/AccountProvider';

const detailsSchema = newRestaurantSchema.pick({ name: true, cuisine: true, address: true });

// By user id. What was typed outlasts leaving the screen, and having to sign in again.
const drafts = new Map();

export default function useListingForm(searchedName) {
  const userId = useAccount().user.id;
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: drafts.get(userId) ?? { name: searchedName ?? '', cuisine: '', address: '' },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.set(userId, { ...values }),
      }),
    [form, userId],
  );

  return { form, discardDraft: () => drafts.delete(userId) };
}
