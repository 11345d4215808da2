/** A phone buzzes, and its notification makes the sound. */
export const chime: () => void = () => undefined;
