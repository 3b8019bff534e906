/** Why a value was not read. It is returned, since a million stack traces would take minutes. */
export class Unreadable {
  constructor(readonly cause: string) {}
}
