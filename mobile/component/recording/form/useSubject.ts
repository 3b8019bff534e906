import {
  applyMatch,
  typeInto,
  type Category,
  type DraftFields,
  type Filling,
  type Match,
  type SubjectForms,
} from '@field-notices/domain';
import { useFormContext, useWatch, type FieldPath } from 'react-hook-form';
import { Keyboard } from 'react-native';

export type DraftPath = FieldPath<DraftFields>;

interface SubjectEditor<Form> {
  subject: Form;
  /** Whether a match filled this field. */
  isMatched: (field: keyof Form & string) => boolean;
  type: (field: string, text: string) => void;
  apply: (match: Match) => void;
}

/** Every change to a subject's text goes through here, so that no match outlives its identifier. */
export function useSubject<C extends Category>(): SubjectEditor<SubjectForms[C]> {
  const { getValues, setValue } = useFormContext<DraftFields>();
  const [subject, prefilled] = useWatch<DraftFields, ['subject', 'prefilled']>({
    name: ['subject', 'prefilled'],
  });

  function write(next: Filling<DraftFields['subject']>): void {
    setValue('prefilled', next.prefilled);
    for (const [field, value] of Object.entries(next.subject)) {
      const path = `subject.${field}` as DraftPath;
      if (getValues(path) !== value) setValue(path, value);
    }
  }

  return {
    subject: subject as SubjectForms[C],
    isMatched: (field) => field in prefilled,
    type: (field, text) => write(typeInto<DraftFields['subject']>(getValues(), field, text)),
    apply(match) {
      write(applyMatch<DraftFields['subject']>(getValues(), match));
      Keyboard.dismiss();
    },
  };
}
