import { useEffect, useState, type ComponentType } from 'react';

/**
 * A component whose code loads when first shown, or earlier by `preload`.
 * React.lazy would suspend even once loaded, and Suspense holds its fallback for 300 ms.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
) {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => (loaded ??= await load());

  function Deferred(props: Props) {
    const [Loaded, setLoaded] = useState(() => loaded);
    useEffect(() => {
      if (!Loaded) {
        preload().then(component => setLoaded(() => component));
      }
    }, [Loaded]);
    return Loaded ? <Loaded {...props} /> : null;
  }
  return Object.assign(Deferred, { preload });
}
