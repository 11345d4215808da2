import { useFormik, type FormikErrors } from 'formik';
import type { z } from 'zod';
import { check, isPassing, problemIn, type Problem } from '@/domain/problem';
import type { Unit, Units } from '@/domain/units/convert';
import { readAmount, readNumber, TWO_PART_UNITS, unclearPart, type TypedAmount } from '@/domain/units/typing';
import { describeProblem } from '@/locales/describe-problem';
import { t } from '@/locales/i18n';

type Name<Values> = keyof Values & string;
type Errors = Record<string, string>;

/** Values are named after the schema's fields, and hold what was typed. */
interface Options<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output>;
  /** Fields that are typed as text and read as numbers. */
  numbers?: Name<Values>[];
  /** Fields that hold a TypedAmount in this unit, and are read as metric. */
  amounts?: Partial<Record<Name<Values>, Unit>>;
  /** Adds to or changes what was read, before the schema sees it. */
  prepare?(input: Record<string, unknown>, values: Values): unknown;
  /** The domain's rules beyond the schema. It throws a ProblemError. */
  rules?(output: Output): void;
  units?: Units;
  /** A ProblemError from here is shown beside its field, or else as the form's failure. */
  onSubmit(output: Output, values: Values): Promise<unknown> | void;
}

export interface FormStatus {
  text: string;
  canRetry: boolean;
}

export interface Form<Values> {
  values: Values;
  set<Field extends Name<Values>>(name: Field, value: Values[Field]): void;
  /** Props for a choice, date or amount field. */
  field<Field extends Name<Values>>(
    name: Field,
  ): { value: Values[Field]; onChange(value: Values[Field]): void; error?: string };
  /** Props for a text field. Enter submits. */
  text(name: Name<Values>): {
    value: string;
    onChangeText(text: string): void;
    onSubmitEditing(): void;
    error?: string;
  };
  submit(): void;
  busy: boolean;
  dirty: boolean;
  failure: FormStatus | undefined;
}

function unclearAmount(typed: TypedAmount, unit: Unit): string | undefined {
  const parts = TWO_PART_UNITS[unit];
  const part = unclearPart(typed, unit);
  if (!parts || !part) return undefined;
  return t(`units.unclear.${part}`, {
    large: t(`units.name.${parts.large}`),
    small: t(`units.name.${parts.small}`),
    ratio: parts.ratio,
  });
}

// Errors that belong to no field on show are filed under this name.
const WHOLE_FORM = '*';

/** Formik, checked by the same schema and rules as the store and the server. Errors show from the first submit on. */
export function useForm<Values extends object, Output>(options: Options<Values, Output>): Form<Values> {
  const { initialValues, schema, numbers = [], amounts = {}, prepare, rules, units, onSubmit } = options;

  function errorsFor(problems: Problem[]): Errors {
    const entries = problems.map((problem) => {
      const [name = ''] = problem.field?.split('.') ?? [];
      return [name in initialValues ? name : WHOLE_FORM, describeProblem(problem, units)];
    });
    return Object.fromEntries(entries.reverse());
  }

  function read(values: Values): { output?: Output; errors: Errors } {
    const input: Record<string, unknown> = { ...(values as Record<string, unknown>) };
    const unclear: Errors = {};
    for (const name of numbers) input[name] = readNumber(String(input[name]));
    for (const [name, unit] of Object.entries(amounts) as [string, Unit][]) {
      const message = unclearAmount(input[name] as TypedAmount, unit);
      if (message) unclear[name] = message;
      input[name] = readAmount(input[name] as TypedAmount, unit);
    }
    const result = check(schema, prepare ? prepare(input, values) : input);
    if (!result.ok) return { errors: { ...errorsFor(result.problems), ...unclear } };
    try {
      rules?.(result.value);
      return { output: result.value, errors: unclear };
    } catch (error) {
      return { errors: { ...errorsFor([problemIn(error)]), ...unclear } };
    }
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => read(values).errors as FormikErrors<Values>,
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(read(values).output as Output, values);
      } catch (error) {
        const problem = problemIn(error);
        const { [WHOLE_FORM]: text, ...errors } = errorsFor([problem]);
        if (text) setStatus({ text, canRetry: isPassing(problem) } satisfies FormStatus);
        else setErrors(errors as FormikErrors<Values>);
      }
    },
  });

  const errors = (formik.submitCount > 0 ? formik.errors : {}) as Partial<Errors>;
  const set: Form<Values>['set'] = (name, value) => void formik.setFieldValue(name, value);
  const submit = (): void => void (formik.isSubmitting || formik.submitForm());
  const unplaced = errors[WHOLE_FORM];

  return {
    values: formik.values,
    set,
    field: (name) => ({
      value: formik.values[name],
      onChange: (value) => set(name, value),
      error: errors[name],
    }),
    text: (name) => ({
      value: String(formik.values[name]),
      onChangeText: (text) => void formik.setFieldValue(name, text),
      onSubmitEditing: submit,
      error: errors[name],
    }),
    submit,
    busy: formik.isSubmitting,
    dirty: formik.dirty,
    failure: unplaced ? { text: unplaced, canRetry: false } : (formik.status as FormStatus | undefined),
  };
}
