/** Something that the app won't do, for a reason that a ranger can act on. `code` is for `t()`. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export type RefusalCode =
  | 'signedOut'
  | 'notEnabled'
  | 'notFound'
  | 'storageFull'
  | 'newerData'
  | 'noCouncilData'
  | 'incomplete'
  | 'photosSaving'
  | 'clockWrong'
  | 'termsChanged'
  | 'noNumbers'
  | 'alreadyIssued'
  | 'tooManyPhotos'
  | 'tooManyClips'
  | 'supervisorOnly'
  | 'reasonTooShort';
