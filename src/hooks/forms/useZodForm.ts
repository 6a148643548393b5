import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { translateIssue } from '@translations/validationMessages';

/** Validates on submit, then on each change. `handleSubmit` receives the schema's output. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue) }),
  });
}
