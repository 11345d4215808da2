import { createContext, use, useEffect, useState } from 'react';
import { useForm, type Form } from '@/hooks/use-form';

/** What each step's boxes last held, valid or not, and the units that it was typed in. */
export type Typing = Map<string, { units: string; values: object }>;

export const TypingContext = createContext<Typing>(new Map());

/** A step leaves the stack when she goes back. This form comes back as she left it. */
export function useStepForm<Values extends object, Output>(
  step: string,
  options: Parameters<typeof useForm<Values, Output>>[0],
): Form<Values> {
  const typing = use(TypingContext);
  const units = JSON.stringify(options.amounts ?? {});
  const [initialValues] = useState(() => {
    const left = typing.get(step);
    return left?.units === units ? (left.values as Values) : options.initialValues;
  });
  const form = useForm({ ...options, initialValues });
  useEffect(() => void typing.set(step, { units, values: form.values }), [typing, step, units, form.values]);
  return form;
}
