import { likelySlips, localDate } from '@fee-guide/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { hapticRefusal } from '../../utils/feedback';
import { reportFormSchema } from './formValues';
import { enqueue } from './submission';
import { useDraft } from './useDraft';

const slipsIn = (report) => likelySlips(report).map((field) => ({ field, value: report[field] }));

/**
 * The form's values and its way to the queue. `onRefused` gets the names of the fields at fault,
 * and `onQueued` the outcome of a report that needs nothing more from this form.
 */
export function useReportForm({ queue, start, onRefused, onQueued }) {
  const { restaurant, report: saved, subject } = start;
  const context = () => ({
    currency: restaurant.currency,
    today: localDate(new Date()),
    savedDate: saved?.visitDate,
  });
  const form = useForm({
    defaultValues: start.values,
    resolver: zodResolver(reportFormSchema(context)),
    shouldFocusError: false,
  });

  const [refusedId, setRefusedId] = useState(start.refusedId);
  const [refusal, setRefusal] = useState(start.refusal);
  const [question, setQuestion] = useState(null);
  const [sending, setSending] = useState(false);
  const askedSlips = useRef(saved ? slipsIn(saved) : []);
  // Only a refusal reopens the form, so a second tap as it slides away sends nothing.
  const submitted = useRef(false);
  const draft = useDraft({ form, userId: queue.userId, subject, refusedId });

  // One field's error may depend on another, as the two presets' do.
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (!isSubmitted) return;
    return form.watch(() => form.trigger()).unsubscribe;
  }, [form, isSubmitted]);

  const isAboutTheDay = Boolean(refusal?.fields?.visitDate);
  useEffect(() => {
    if (!isAboutTheDay) return;
    return form.watch((_, { name }) => name === 'visitDate' && setRefusal(null)).unsubscribe;
  }, [form, isAboutTheDay]);

  function refuse(reason) {
    submitted.current = false;
    hapticRefusal();
    const fields = Object.entries(reason.fields ?? {}).filter(
      ([name]) => reason.code === 'invalid_input' && form.getValues(name) !== undefined,
    );
    fields.forEach(([name, code]) => form.setError(name, { message: code }));
    setRefusal(fields.length > 0 ? null : reason);
    onRefused(fields.map(([name]) => name));
  }

  async function deliver(fields) {
    const { id, refusal: reason } = await enqueue(queue, {
      ...fields,
      id: refusedId ?? saved?.id,
      revision: saved?.revision,
      restaurant,
    });
    if (reason) return refuse(reason);

    // From here the queue has the report. A draft left beside it would be submitted twice.
    await draft.drop();
    const outcome = await queue.sendAndWait(id);
    if (outcome.state !== 'refused') {
      await draft.drop();
      return onQueued(outcome);
    }
    setRefusedId(id);
    await draft.keep(id);
    refuse(outcome.refusal);
  }

  async function send(fields) {
    if (submitted.current) return;
    submitted.current = true;
    setQuestion(null);
    setRefusal(null);
    setSending(true);
    await deliver(fields);
    setSending(false);
  }

  function askOrSend(fields) {
    const wasAsked = (slip) =>
      askedSlips.current.some(({ field, value }) => field === slip.field && value === slip.value);
    const slips = slipsIn(fields).filter((slip) => !wasAsked(slip));
    if (slips.length === 0) return send(fields);

    askedSlips.current.push(...slips);
    setQuestion({
      slips,
      onConfirm: () => send(fields),
      onCancel() {
        setQuestion(null);
        onRefused(slips.map(({ field }) => field));
      },
    });
  }

  const submit = () =>
    form.handleSubmit(askOrSend, (errors) => {
      hapticRefusal();
      onRefused(Object.keys(errors));
    })();

  return { form, draft, submit, sending, question, refusal, reportId: refusedId ?? saved?.id };
}
