import { useEffect, useState } from 'react';
import { AppShell } from './AppShell';
import { createAppRuntime } from './services/createAppRuntime';

/** @param props.services The device services, created by the entry point (see docs/architecture.md). */
export function App({ services }) {
  const [runtime] = useState(() => createAppRuntime(services));

  useEffect(() => {
    runtime.start();
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  return <AppShell store={runtime.store} services={services} />;
}
