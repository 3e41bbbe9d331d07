import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/lib/api/api-error';
import { useIsOnline } from '@/store/connection';
import { Screen } from './screen';
import { FailureState, Loading } from './states';

/** A component whose code is fetched when first shown, with a spinner and a retry inside `Frame` meanwhile. */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Frame?: ComponentType<{ children: ReactNode }>,
) {
  let loaded: ComponentType<Props> | undefined;

  return function Lazy(props: Props) {
    const [{ component, hasFailed }, setState] = useState({ component: loaded, hasFailed: false });
    const [tries, setTries] = useState(0);
    const isOnline = useIsOnline();
    useEffect(() => {
      if (component) return;
      load().then(
        (arrived) => setState({ component: (loaded = arrived), hasFailed: false }),
        () => setState({ component: undefined, hasFailed: true }),
      );
    }, [component, tries, isOnline]);

    if (component) return createElement(component, props);
    const retry = () => {
      setState({ component, hasFailed: false });
      setTries(tries + 1);
    };
    const waiting = hasFailed ? (
      <FailureState error={new ApiError('offline')} onRetry={retry} />
    ) : (
      <Loading />
    );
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
