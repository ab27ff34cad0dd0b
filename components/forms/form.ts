import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type ControllerFieldState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { failureMessage, refusalOf } from '@/lib/api/failure';
import { translateSentence } from '@/lib/i18n/sentence';

export interface Task<Args extends unknown[]> {
  /** Ignored while it is already running, so a double tap acts once. */
  run: (...args: Args) => void;
  busy: boolean;
  failure: string | null;
}

export function useTask<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Task<Args> {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, failure: null as string | null });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    const failure = await work(...args).then(() => null, failureMessage);
    running.current = false;
    setState({ busy: false, failure });
  }
  return { ...state, run: (...args) => void run(...args) };
}

/** What is wrong with a field, fit to show. */
export function errorOf({ error }: ControllerFieldState): string | undefined {
  return error?.message && translateSentence(error.message);
}

export interface SchemaForm<Typed extends FieldValues, Checked> extends Task<[]> {
  form: UseFormReturn<Typed, unknown, Checked>;
}

/** A form checked by the server's own schema. A refusal that names a field shows beside it, and any other as `failure`. */
export function useSchemaForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<Typed>,
  onSubmit: (values: Checked) => Promise<unknown>,
): SchemaForm<Typed, Checked> {
  const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(schema), defaultValues });

  async function submit(values: Checked): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const refusal = refusalOf(error);
      const field = refusal?.field?.split('.').pop();
      if (!field || form.getValues(field as Path<Typed>) === undefined) throw error;
      form.setError(field as Path<Typed>, { message: refusal?.message }, { shouldFocus: true });
    }
  }
  return { form, ...useTask(() => form.handleSubmit(submit)()) };
}
