import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/lib/api/api-error';
import { Screen } from './screen';
import { Loaded } from './states';

let count = 0;

/** A component whose code is fetched when first shown, with a spinner and a retry inside `Frame` meanwhile. */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Frame?: ComponentType<{ children: ReactNode }>,
) {
  const queryKey = ['code', count++];
  let loaded: { component: ComponentType<Props> } | undefined;
  const queryFn = () =>
    load().then(
      (component) => (loaded = { component }),
      () => Promise.reject(new ApiError('offline')),
    );

  return function Lazy(props: Props) {
    const query = useQuery({ queryKey, queryFn, initialData: loaded, staleTime: Infinity });
    if (query.data) return createElement(query.data.component, props);
    const waiting = <Loaded query={query}>{() => null}</Loaded>;
    return Frame ? <Frame>{waiting}</Frame> : waiting;
  };
}

function ScreenFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')}>{children}</Screen>;
}

/** Keeps a screen out of the first download. Help now stays on screen while it arrives. */
export const lazyScreen = (load: () => Promise<ComponentType>) => lazyPart(load, ScreenFrame);

/** For a card or a background task that can simply appear once its code is here. */
export const lazyQuietly = <Props extends object>(load: () => Promise<ComponentType<Props>>) =>
  lazyPart(load, () => null);
