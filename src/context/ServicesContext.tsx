import { useQuery } from '@tanstack/react-query';
import { createContext, type PropsWithChildren } from 'react';
import { FailureView } from '../components/common/FailureView';
import { Screen } from '../components/common/Screen';
import { openServices } from '../services/openServices';
import type { ServiceContext } from '../services/serviceContext';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<ServiceContext | null>(null);

/** Renders `children` once the database is open. */
export function ServicesProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const services = useQuery({
    queryKey: ['services'],
    queryFn: () => openServices(platform),
    structuralSharing: false,
  });

  if (services.data) {
    return <ServicesContext value={services.data}>{children}</ServicesContext>;
  }
  return (
    <Screen>
      {services.isError && (
        <FailureView
          title="Your journal would not open"
          message="Nothing has been changed or removed. Check that the phone has some free space and that the app is up to date, then try again."
          onRetry={services.refetch}
        />
      )}
    </Screen>
  );
}

export function useServices(): ServiceContext {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
