import { compactText } from '@field-notices/domain';
import { ApiError } from '../../api/ApiError';
import { optionOf, type Field } from './Field';
import type { ImportOptions } from './importOptions';

/** What `--map` and `--set` say of each field. */
export type Choices = Map<Field, { option: 'map' | 'set'; text: string }>;

export function parseChoices(fields: Field[], options: ImportOptions): Choices {
  const choices: Choices = new Map();
  for (const option of ['map', 'set'] as const) {
    for (const pair of options[option]) {
      const name = pair.slice(0, pair.indexOf('='));
      const text = pair.slice(name.length + 1);
      const field = fields.find((one) => compactText(optionOf(one)) === compactText(name));
      if (!field) throw unknownField(fields, option, name, text);
      if (choices.has(field)) throw new ApiError('invalid', `${name} is given twice.`);
      choices.set(field, { option, text });
    }
  }
  return choices;
}

function unknownField(fields: Field[], option: string, name: string, text: string): ApiError {
  const meant = fields.find((field) => compactText(field.name) === compactText(name));
  return new ApiError(
    'invalid',
    meant
      ? `Write --${option} "${optionOf(meant)}=${text}". It is read as dollars, unless the column's heading says cents.`
      : `There is no field named ${name}. The fields are ${fields.map(optionOf).join(', ')}.`,
  );
}
