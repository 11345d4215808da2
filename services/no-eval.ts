// Only a browser forbids eval.
export {};
