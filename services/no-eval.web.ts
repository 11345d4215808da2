// The page's security policy forbids eval. Left to find that out, zod trips the policy on every load, and if its one
// probe ever gets through, as under browser automation, every save after it fails. Zod reads this as it loads.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

export {};
