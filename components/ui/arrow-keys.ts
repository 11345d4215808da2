/** Props for a group of tabs or radio buttons. Only the web has keys to handle. */
export const arrowKeys: object = {};
