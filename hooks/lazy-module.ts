import { useEffect, useState } from 'react';

interface LazyModule<Module> {
  /** Call it once the first screen is up, so that the module is there if the connection then goes. */
  load(): Promise<Module | null>;
  /** Undefined until it has loaded, and null if it could not be. Each mount tries again. */
  useModule(): Module | null | undefined;
}

/** Keeps a large module out of the web's first bundle. */
export function lazyModule<Module>(importModule: () => Promise<Module>): LazyModule<Module> {
  let loaded: Module | undefined;
  const load = (): Promise<Module | null> =>
    importModule().then(
      (module) => (loaded = module),
      () => null,
    );
  return {
    load,
    useModule() {
      const [module, setModule] = useState<Module | null | undefined>(loaded);
      useEffect(() => void load().then(setModule), []);
      return module;
    },
  };
}
