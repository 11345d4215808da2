import { useEffect, useState } from 'react';

interface LazyModule<Module> {
  /** Call it once the first screen is up, so that the module is there if the connection then goes. */
  load(): Promise<Module | undefined>;
  /** Undefined until it has loaded. The caller shows something plainer meanwhile, and each mount tries again. */
  useModule(): Module | undefined;
}

/** Keeps a large library out of the web's first bundle. */
export function lazyModule<Module>(importModule: () => Promise<Module>): LazyModule<Module> {
  let loaded: Module | undefined;
  const load = (): Promise<Module | undefined> =>
    importModule().then(
      (module) => (loaded = module),
      () => undefined,
    );
  return {
    load,
    useModule() {
      const [module, setModule] = useState(loaded);
      useEffect(() => void load().then(setModule), []);
      return module;
    },
  };
}
