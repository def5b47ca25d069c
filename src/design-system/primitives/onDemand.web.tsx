import { useEffect, useState, type ComponentType } from 'react';

/**
 * A component whose code a browser fetches when it is first shown. Phones need none of this,
 * since Metro runs a module at its first use. React.lazy would hold its fallback for 300 ms.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
) {
  let loaded: ComponentType<Props> | undefined;

  return function OnDemand(props: Props) {
    const [Loaded, setLoaded] = useState(() => loaded);
    useEffect(() => {
      load().then(
        component => {
          loaded = component;
          setLoaded(() => component);
        },
        // Thrown while rendering, so that the error boundary shows it.
        error =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, []);
    return Loaded ? <Loaded {...props} /> : null;
  };
}
