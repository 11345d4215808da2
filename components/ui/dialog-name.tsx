/** Only the web needs a modal to have a name. */
export const DialogName: (props: { name: string }) => null = () => null;
