import type { FormAsyncValidateOrFn, FormValidateOrFn, ReactFormExtendedApi } from "@tanstack/react-form";

type Sync<Values> = FormValidateOrFn<Values> | undefined;
type Async<Values> = FormAsyncValidateOrFn<Values> | undefined;

/** What TanStack's `useForm` returns for a form whose validators are on its fields. */
export type Form<Values> = ReactFormExtendedApi<
  Values,
  Sync<Values>,
  Sync<Values>,
  Async<Values>,
  Sync<Values>,
  Async<Values>,
  Sync<Values>,
  Async<Values>,
  Sync<Values>,
  Async<Values>,
  Async<Values>,
  unknown
>;
