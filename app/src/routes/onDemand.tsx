import { useEffect, useState, type ComponentType } from 'react';
import { Loading } from '../components/Loading';

/**
 * A component whose code is read when first needed, so that start-up reads only the programme's.
 * React's own `lazy` would hold it back behind its spinner for 300 ms.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  let Loaded: ComponentType<Props> | undefined;
  async function preload() {
    Loaded ??= (await load()).default;
  }
  function OnDemand(props: Props) {
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    const isWaiting = !Loaded;
    useEffect(() => {
      if (isWaiting) {
        preload().then(
          () => setOutcome({}),
          error => setOutcome({ error }),
        );
      }
    }, [isWaiting]);
    if (outcome?.error) {
      throw outcome.error;
    }
    return Loaded ? <Loaded {...props} /> : <Loading />;
  }
  return Object.assign(OnDemand, { preload });
}
