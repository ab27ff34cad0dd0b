import { useEffect, useState } from 'react';

const RETRY_AFTER_MS = 3000;

/** Makes a hook for a module too heavy for the first screen. It gives null until the module has loaded. */
export function late<Module>(load: () => Promise<Module>): () => Module | null {
  let loaded: Module | null = null;
  return function useLate() {
    const [module, setModule] = useState(loaded);
    const [failures, setFailures] = useState(0);
    useEffect(() => {
      if (module) return;
      let timer: ReturnType<typeof setTimeout> | undefined;
      load().then(
        (value) => setModule((loaded = value)),
        () => (timer = setTimeout(() => setFailures(failures + 1), RETRY_AFTER_MS)),
      );
      return () => clearTimeout(timer);
    }, [module, failures]);
    return module;
  };
}
