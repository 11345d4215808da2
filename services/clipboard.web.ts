/** A page on plain http, as on a home network, has no clipboard. */
export const copyText =
  navigator.clipboard && ((text: string): Promise<void> => navigator.clipboard.writeText(text));
