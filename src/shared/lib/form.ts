import type { FormAsyncValidateOrFn, FormValidateOrFn, ReactFormExtendedApi } from "@tanstack/react-form";

type SyncValidator<Values> = FormValidateOrFn<Values> | undefined;
type AsyncValidator<Values> = FormAsyncValidateOrFn<Values> | undefined;

/** What TanStack's `useForm` returns for a form whose validators are on its fields. */
export type Form<Values> = ReactFormExtendedApi<
  Values,
  SyncValidator<Values>,
  SyncValidator<Values>,
  AsyncValidator<Values>,
  SyncValidator<Values>,
  AsyncValidator<Values>,
  SyncValidator<Values>,
  AsyncValidator<Values>,
  SyncValidator<Values>,
  AsyncValidator<Values>,
  AsyncValidator<Values>,
  unknown
>;
