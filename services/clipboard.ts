/** Undefined where the app cannot copy. On a phone, a long press on selectable text offers Copy. */
export const copyText: ((text: string) => Promise<void>) | undefined = undefined;
