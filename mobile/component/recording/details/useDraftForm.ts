import { detailErrors, type DraftFields, type Problem } from '@field-notices/domain';
import { useEffect, useState } from 'react';
import { set, useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/context/useServices';
import { createAutosave } from '@/services/recording/createAutosave';
import type { Draft } from '@/services/recording/createDrafts';
import { problemText } from '../problemText';

export interface DraftForm {
  form: UseFormReturn<DraftFields>;
  unsaved: boolean;
  /** Resolves to whether all that is typed is on disk. */
  flush: () => Promise<boolean>;
  /** Shows every error beside its field, from now on, and resolves to the highest on the page. */
  check: () => Promise<Problem | undefined>;
}

/** The one field of a subject that the page puts below the offence and the place. */
const isLowOnPage = ({ field }: Problem): boolean => field === 'subject.firstSeenAt';

export function useDraftForm(draft: Draft): DraftForm {
  const { drafts, reference, clock } = useServices();
  const [unsaved, setUnsaved] = useState(false);
  const [checked, setChecked] = useState(false);
  const [autosave] = useState(() =>
    createAutosave<DraftFields>(
      (fields) => drafts.save(draft.id, fields),
      (saved) => setUnsaved(!saved),
    ),
  );

  const problemsIn = async (fields: DraftFields): Promise<Problem[]> =>
    detailErrors(fields, await reference.offence(fields.offenceCode), clock.now());

  const form = useForm<DraftFields>({
    defaultValues: draft.fields,
    async resolver(values) {
      const problems = await problemsIn(values);
      if (problems.length === 0) return { values, errors: {} };
      const errors: FieldErrors<DraftFields> = {};
      for (const each of problems)
        set(errors, each.field, { type: each.code, message: problemText(each) });
      return { values: {}, errors };
    },
  });

  useEffect(() => {
    const watching = form.watch(() => {
      autosave.change(form.getValues());
      // The whole form, because a description can clear the tag's error, and a fix the address's.
      if (checked) void form.trigger();
    });
    return () => watching.unsubscribe();
  }, [autosave, checked, form]);

  return {
    form,
    unsaved,
    flush: autosave.flush,
    async check() {
      setChecked(true);
      if (await form.trigger()) return undefined;
      const problems = await problemsIn(form.getValues());
      return problems.find((each) => !isLowOnPage(each)) ?? problems[0];
    },
  };
}
