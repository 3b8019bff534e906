import type { DraftFields } from '@field-notices/domain';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useServices } from '@/context/useServices';

export interface Place {
  state: 'idle' | 'searching' | 'denied';
  /** The address that GPS found, for when the field already holds one. */
  suggestion: string;
  locate: () => void;
  /** The address is the ranger's now, and no fix may overwrite it. */
  keepAddress: () => void;
}

/** Fills in the position, and the address if it is still blank. Only a fresh draft does so unasked. */
export function usePlace(
  { getValues, setValue }: UseFormReturn<DraftFields>,
  fresh: boolean,
): Place {
  const services = useServices();
  const [search, setSearch] = useState(fresh ? {} : null);
  const [state, setState] = useState<Place['state']>(fresh ? 'searching' : 'idle');
  const [suggestion, setSuggestion] = useState('');
  const replaceable = useRef<string | null>('');

  // What Review shows must not change under the ranger's thumb.
  const reviewing = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Review'),
  );
  if (reviewing && search) {
    setSearch(null);
    if (state === 'searching') setState('idle');
  }

  useEffect(() => {
    if (!search) return;
    return services.locate({
      onFix({ latitude, longitude, accuracyMetres }) {
        setValue('latitude', latitude);
        setValue('longitude', longitude);
        setValue('accuracyMetres', accuracyMetres);
      },
      onAddress(address) {
        setSuggestion(address);
        if (getValues('address') !== replaceable.current) return;
        replaceable.current = address;
        setValue('address', address);
      },
      onEnd: (denied) => setState(denied ? 'denied' : 'idle'),
    });
  }, [getValues, search, services, setValue]);

  return {
    state,
    suggestion,
    locate() {
      if (getValues('address') === '') replaceable.current = '';
      setState('searching');
      setSearch({});
    },
    keepAddress() {
      replaceable.current = null;
    },
  };
}
